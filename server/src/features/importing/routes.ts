import * as z from 'zod';

import {
  countOf,
  type GearSheet,
  importQuerySchema,
  type ImportResult,
  importResultSchema,
  limits,
  readGearSheet,
  Refusal,
  refuse,
  type SheetRow,
} from '@gear-tracker/domain';

import { answerWithWrite, type Api } from '@server/http/api';
import { readUpload, uploadOptions, withUploads } from '@server/http/upload';
import type { ReadContext, WriteContext } from '@server/spine/context';

import { commitPlan } from './commit';
import { exportGear } from './exporting';
import { describePlan, planImport } from './plan';

const permission = 'gear.edit';

/** An import matches against all gear, so it would reveal what lies outside a scope. */
function requireWholeLibrary({ scope }: ReadContext): void {
  if (scope) throw refuse.forbidden('Importing needs access to all gear.');
}

/** The readers are large, so they stay out of memory until a file arrives. */
async function readSheet(bytes: Buffer): Promise<SheetRow[]> {
  const isZip = bytes.toString('latin1', 0, 4) === 'PK\x03\x04';
  return isZip
    ? (await import('./readWorkbook')).readWorkbook(bytes)
    : (await import('./readCsv')).readCsv(bytes);
}

async function importSheet(
  context: WriteContext,
  sheet: GearSheet,
  skipRefused = false,
): Promise<ImportResult> {
  requireWholeLibrary(context);
  const plan = await planImport(context, sheet);
  if (plan.errors.length && !skipRefused) {
    throw new Refusal(400, {
      code: 'rows_refused',
      message: `Nothing was imported, because of ${countOf(plan.errors.length, 'refused row')}.`,
      errors: describePlan(plan, sheet).errors,
    });
  }
  await commitPlan(context, plan);
  return describePlan(plan, sheet);
}

function addImport(api: Api): void {
  api.read({
    method: 'POST',
    url: '/items/import',
    summary: 'Preview or import gear from a CSV or XLSX file',
    permission,
    query: importQuerySchema,
    reply: importResultSchema,
    options: uploadOptions,
    async handle(context, input) {
      const { commit, skipRefused, ...options } = input.query;
      requireWholeLibrary(context);
      const bytes = await readUpload(input.request, limits.importBytes);
      const sheet = readGearSheet(await readSheet(bytes), {
        ...options,
        currency: context.workspace.currency,
      });
      if (!commit) return describePlan(await planImport(context, sheet), sheet);
      const json = await answerWithWrite(
        api.services,
        input,
        { permission },
        locked => importSheet(locked, sheet, skipRefused),
      );
      return JSON.parse(json) as ImportResult;
    },
  });
}

export function importRoutes(api: Api): void {
  withUploads(api, addImport);
  api.read({
    url: '/items/export.csv',
    summary: 'Export gear as a CSV file that can be imported again',
    permission: 'gear.view',
    snapshot: true,
    reply: z.string(),
    async handle(context, { reply }) {
      const csv = await exportGear(context);
      reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', 'attachment; filename="gear.csv"');
      return csv;
    },
  });
}
