import { connectAsana } from '@gear-tracker/asana';
import {
  type BasecampApp,
  type BasecampGrant,
  connectBasecamp,
} from '@gear-tracker/basecamp';
import {
  type Connection,
  refuse,
  type Tool,
  toolNames,
  toolSchema,
} from '@gear-tracker/domain';
import { type ProjectTool, ToolError } from '@gear-tracker/project-tool';

import type { ReadContext } from '@server/spine/context';

type Context = Pick<ReadContext, 'db' | 'workspaceId' | 'services'>;

export function basecampApp({
  settings,
  publicUrl,
}: Context['services']): BasecampApp {
  if (!settings.basecamp)
    throw refuse.conflict(
      'not_set_up',
      'This server is not registered with Basecamp.',
    );
  return {
    ...settings.basecamp,
    redirectUri: `${publicUrl()}/integrations/basecamp/callback`,
    userAgent: `Gear Tracker (${publicUrl()})`,
  };
}

/** The outside tool's failure as a refusal that a form can show. */
export const askingTool = <T>(answer: Promise<T>): Promise<T> =>
  answer.catch((error: unknown) => {
    throw error instanceof ToolError
      ? refuse.conflict('tool_failed', error.message)
      : error;
  });

export async function listConnections({
  db,
  workspaceId,
  services,
}: Context): Promise<Connection[]> {
  const rows = await db
    .selectFrom('connections')
    .select(['tool', 'accountName'])
    .where('workspaceId', '=', workspaceId)
    .execute();
  return toolSchema.options.map(tool => ({
    tool,
    accountName: rows.find(row => row.tool === tool)?.accountName ?? null,
    available: tool === 'asana' || !!services.settings.basecamp,
  }));
}

export async function storeConnection(
  { db, workspaceId, services }: Context,
  tool: Tool,
  accountName: string,
  credential: unknown,
): Promise<void> {
  const values = {
    accountName,
    sealedCredential: services.vault.seal(JSON.stringify(credential)),
  };
  await db
    .insertInto('connections')
    .values({ workspaceId, tool, ...values })
    .onConflict(conflict =>
      conflict.columns(['workspaceId', 'tool']).doUpdateSet(values),
    )
    .execute();
}

export async function disconnect(
  { db, workspaceId }: Context,
  tool: Tool,
): Promise<void> {
  await db
    .deleteFrom('connections')
    .where('workspaceId', '=', workspaceId)
    .where('tool', '=', tool)
    .execute();
}

export async function openTool(
  { db, workspaceId, services }: Context,
  tool: Tool,
): Promise<ProjectTool> {
  const row = await db
    .selectFrom('connections')
    .select('sealedCredential')
    .where('workspaceId', '=', workspaceId)
    .where('tool', '=', tool)
    .executeTakeFirst();
  if (!row)
    throw refuse.conflict(
      'not_connected',
      `${toolNames[tool]} is not connected. An Admin can connect it under Integrations.`,
    );
  const credential: unknown = JSON.parse(
    services.vault.unseal(row.sealedCredential),
  );
  if (tool === 'asana')
    return connectAsana(services.settings.asanaUrl, credential as string);
  return connectBasecamp(
    basecampApp(services),
    credential as BasecampGrant,
    async grant => {
      const sealedCredential = services.vault.seal(JSON.stringify(grant));
      await db
        .updateTable('connections')
        .set({ sealedCredential })
        .where('workspaceId', '=', workspaceId)
        .where('tool', '=', tool)
        .execute();
    },
  );
}
