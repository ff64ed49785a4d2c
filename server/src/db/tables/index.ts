import type { EventTables } from './events';
import type { GearTables } from './gear';
import type { IntegrationTables } from './integrations';
import type { MailTables } from './mail';
import type { MediaTables } from './media';
import type { RentalTables } from './rentals';
import type { SharingTables } from './sharing';
import type { SpineTables } from './spine';
import type { TeamTables } from './team';

export type Tables = SpineTables &
  SharingTables &
  RentalTables &
  IntegrationTables &
  MediaTables &
  TeamTables &
  GearTables &
  EventTables &
  MailTables;
