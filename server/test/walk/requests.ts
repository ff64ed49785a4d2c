import { newId } from '@gear-tracker/domain';

import { inHours, newEmail, password } from '../client';

/** Looks through "or null". */
const plain = schema => (schema.anyOf ? plain(schema.anyOf[0]) : schema);
const typeOf = schema => [plain(schema).type].flat()[0];
const namesRecord = name => /Ids?$/.test(name);

function sampleText(schema, name, idFor) {
  if (namesRecord(name)) return idFor(name) ?? newId();
  if (schema.format === 'date-time') return inHours(name === 'end' ? 48 : 24);
  if (schema.format === 'date') return inHours(72).slice(0, 10);
  if (/email$/i.test(name)) return newEmail('Walker');
  if (/password$/i.test(name)) return password;
  if (/^(id|photoKeys)$/.test(name)) return newId();
  // Also good as an amount, a rate or a name.
  return '1';
}

function sample(given, name, idFor, withOptional) {
  const schema = plain(given);
  if (schema.enum) return schema.enum[0];
  switch (typeOf(schema)) {
    case 'object':
      return Object.fromEntries(
        Object.entries(schema.properties ?? {})
          .filter(([key]) => withOptional || schema.required?.includes(key))
          .map(([key, field]) => [
            key,
            sample(field, key, idFor, withOptional),
          ]),
      );
    case 'array':
      return [sample(schema.items, name, idFor, withOptional)];
    case 'boolean':
      return true;
    case 'integer':
    case 'number':
      return 1;
    default:
      return sampleText(schema, name, idFor);
  }
}

function leavesOf(given, path = []) {
  const schema = plain(given);
  if (schema.items) return leavesOf(schema.items, [...path, 0]);
  if (schema.properties) {
    return Object.entries(schema.properties).flatMap(([key, field]) =>
      leavesOf(field, [...path, key]),
    );
  }
  const name = path.findLast(step => typeof step === 'string');
  const type = typeOf(schema);
  return [{ path, name, type, isId: namesRecord(name) }];
}

/** Builds requests for one operation of the OpenAPI document. */
function describeOperation(method, template, operation) {
  const route = `${method} ${template}`;
  const schema = operation.requestBody?.content['application/json']?.schema;
  const parameters = place =>
    (operation.parameters ?? []).filter(parameter => parameter.in === place);
  const pathId = /([\w-]+)\/\{\w+\}/g;

  /** A valid body, or one that is valid but for `value` at `leaf`. */
  function body(world, leaf?, value?) {
    if (!schema) return undefined;
    const idFor = name => world.idFor(route, name);
    const valid = {
      ...sample(schema, '', idFor, false),
      ...structuredClone(world.bodyFor(route)),
    };
    if (!leaf) return valid;
    let place = valid;
    let full = sample(schema, '', idFor, true);
    for (const step of leaf.path.slice(0, -1)) {
      full = full[step];
      place = place[step] ??= full;
    }
    place[leaf.path.at(-1)] = value;
    return valid;
  }

  /** `idFor` gets the name of the collection before each id. */
  function path(world, idFor = name => world.idFor(route, name), query = {}) {
    const required = parameters('query')
      .filter(({ required }) => required)
      .map(({ name, schema }) => [
        name,
        sample(schema, name, field => world.idFor(route, field), false),
      ]);
    const search = new URLSearchParams({
      ...Object.fromEntries(required),
      ...query,
    });
    const filled = template.replace(
      pathId,
      (_, name) => `${name}/${idFor(name) ?? newId()}`,
    );
    return search.size ? `${filled}?${search}` : filled;
  }

  return {
    route,
    method,
    body,
    path,
    leaves: schema ? leavesOf(schema) : [],
    pathNames: [...template.matchAll(pathId)].map(([, name]) => name),
    queryNames: parameters('query').map(({ name }) => name),
    inWorkspace: parameters('header').some(
      ({ name }) => name === 'x-workspace-id',
    ),
  };
}

/** Every operation of the server's OpenAPI document. */
export async function listOperations(client) {
  const { paths } = await client.get('/openapi.json');
  return Object.entries<object>(paths).flatMap(([template, methods]) =>
    Object.entries(methods).map(([method, operation]) =>
      describeOperation(method.toUpperCase(), template, operation),
    ),
  );
}
