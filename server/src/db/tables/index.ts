import type { EventTables } from './events';
import type { GearTables } from './gear';
import type { MailTables } from './mail';
import type { SpineTables } from './spine';
import type { TeamTables } from './team';

export type Tables = SpineTables &
  TeamTables &
  GearTables &
  EventTables &
  MailTables;
