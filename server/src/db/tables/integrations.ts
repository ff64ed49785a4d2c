import type { Agreed, Tool } from '@gear-tracker/domain';
import type { TaskFields } from '@gear-tracker/project-tool';

import type { Json } from './columns';

export type Twins = Record<string, Agreed<TaskFields> & { taskId: string }>;

export interface IntegrationTables {
  connections: {
    workspaceId: string;
    tool: Tool;
    accountName: string;
    sealedCredential: string;
  };
  eventLinks: {
    workspaceId: string;
    eventId: string;
    tool: Tool;
    project: string;
    projectName: string;
    /** By outside id. A pair outlives either task, so that what one side deleted is not made again. */
    twins: Json<Twins>;
    lastSyncAt: number | null;
    error: string | null;
    /** Keeps a second sync out, across processes. */
    busyUntil: number;
  };
}
