import type { ReactElement } from 'react';

import {
  blockerPredicate,
  type CodeMatch,
  countOf,
  describeBlocker,
  type Findings,
  type Item,
  itemTitle,
  listSome,
  type TrayLine,
  unique,
} from '@gear-tracker/domain';

import {
  type Action,
  Badge,
  Button,
  Icon,
  Inline,
  Row,
  Stack,
} from '@app/components';
import { capitalized } from '@app/features/common/time';
import { useGo } from '@app/navigation/routes';
import { holderName, selectCustody, useCan, useSelect } from '@app/store';

import { selectTray } from '../trayState';
import { useTray } from '../useTray';
import { codeProblems } from '../wording';

const warning = <Icon name="alert-circle" tone="danger" />;

function useRemove(line: TrayLine, title: string): Action {
  const tray = useTray();
  return {
    icon: 'close',
    label: `Remove ${title}`,
    onPress: () => tray.remove([line]),
  };
}

function useHolders(items: readonly Item[]): string {
  return useSelect(state => {
    const checkouts = items.flatMap(
      ({ id }) => selectCustody(state).checkoutOf(id) ?? [],
    );
    const nameOf = (checkout: (typeof checkouts)[number]): string =>
      checkout.holderMemberId === state.identity.memberId
        ? 'you'
        : holderName(checkout, state.records.members);
    return listSome(unique(checkouts.map(nameOf)));
  });
}

function findingBadges({
  needsRepair,
  condition,
  notes,
  photoKeys,
}: Findings = {}): ReactElement | null {
  const noted = [
    condition && capitalized(condition),
    notes && 'Note',
    photoKeys?.length && countOf(photoKeys.length, 'photo'),
  ]
    .filter(Boolean)
    .join(' · ');
  if (!needsRepair && !noted) return null;
  return (
    <>
      {needsRepair && <Badge label="Needs repair" tone="warning" />}
      {!!noted && <Badge label={noted} tone="neutral" />}
    </>
  );
}

/** The badges and the button for what was noticed about an item that is coming back. */
function useFindings(item: Item): {
  badges: ReactElement | null;
  action: Action;
} {
  const go = useGo();
  return {
    badges: findingBadges(
      useSelect(state => selectTray(state).findings[item.id]),
    ),
    action: {
      icon: 'wrench',
      label: `Condition of ${itemTitle(item)}`,
      onPress: () => go.navigate('Findings', { id: item.id, purpose: 'tray' }),
    },
  };
}

export function ItemLine({
  line,
  item,
  unlisted,
}: {
  line: TrayLine;
  item: Item;
  /** The chosen event has not reserved it. */
  unlisted: boolean;
}): ReactElement {
  const remove = useRemove(line, itemTitle(item));
  const findings = useFindings(item);
  const holders = useHolders(line.items);
  const [blocker] = line.blockers;
  const isBlocked = line.direction === 'blocked';
  const isReturning = line.direction === 'in';
  const remark = blocker
    ? capitalized(blockerPredicate(blocker).replace(/^is /, ''))
    : unlisted
      ? 'Not on the list'
      : holders && `With ${holders}`;
  return (
    <Row
      title={item.name}
      subtitle={remark ? `${item.assetTag} · ${remark}` : item.assetTag}
      subtitleTone={
        isBlocked ? 'danger' : blocker || unlisted ? 'warning' : 'secondary'
      }
      leading={isBlocked && warning}
      badges={isReturning && findings.badges}
      actions={isReturning ? [findings.action, remove] : [remove]}
    />
  );
}

/** A piece of a kit that is out. One tap marks it as not back. */
export function PieceLine({
  line,
  item,
}: {
  line: TrayLine;
  item: Item;
}): ReactElement {
  const tray = useTray();
  const findings = useFindings(item);
  const isHere = useSelect(
    state => !selectTray(state).notBack.includes(item.id),
  );
  const isReturning = line.direction === 'in';
  return (
    <Row
      selection="checkbox"
      selected={isHere}
      title={item.name}
      subtitle={
        isHere
          ? item.assetTag
          : `${item.assetTag} · ${isReturning ? 'Not back' : 'Stays with its holder'}`
      }
      subtitleTone={isHere ? 'secondary' : 'warning'}
      badges={isReturning && isHere && findings.badges}
      actions={isReturning && isHere ? [findings.action] : undefined}
      onPress={() => tray.toggleNotBack(item.id)}
    />
  );
}

function BlockedKitOffers({ line }: { line: TrayLine }): ReactElement | null {
  const tray = useTray();
  const free = line.items
    .filter(({ id }) => !line.blockers.some(({ itemId }) => itemId === id))
    .map(({ id }) => id);
  const out = line.blockers
    .filter(({ reason }) => reason === 'taken')
    .map(({ itemId }) => itemId);
  if (!free.length) return null;
  return (
    <Inline padded wrap>
      <Button
        variant="tinted"
        label={`Take the other ${countOf(free.length, 'item')}`}
        onPress={() => tray.loosen(line, free)}
      />
      {out.length > 0 && (
        <Button
          variant="plain"
          label="Add what is out instead"
          onPress={() => tray.loosen(line, out)}
        />
      )}
    </Inline>
  );
}

export function KitLine({
  line,
  kitId,
}: {
  line: TrayLine;
  kitId: string;
}): ReactElement {
  const name = useSelect(state => state.records.kits.get(kitId)?.name ?? '');
  const remove = useRemove(line, name);
  const holders = useHolders(line.items);
  const reasons = line.blockers.map(describeBlocker).join('\n');
  if (line.direction === 'blocked') {
    return (
      <Stack gap="xs">
        <Row
          title={name}
          subtitle={reasons || 'This kit is empty.'}
          subtitleTone="danger"
          leading={warning}
          actions={[remove]}
        />
        <BlockedKitOffers line={line} />
      </Stack>
    );
  }
  const summary = `Kit · ${countOf(line.items.length, 'item')}${holders && ` · With ${holders}`}`;
  return (
    <Row
      icon="briefcase"
      hue="indigo"
      title={name}
      subtitle={reasons || summary}
      subtitleTone={reasons ? 'warning' : 'secondary'}
      actions={[remove]}
    />
  );
}

export function ProblemLine({
  line,
  pick,
}: {
  line: TrayLine;
  pick: CodeMatch & { kind: 'problem' };
}): ReactElement {
  const go = useGo();
  const { title, advice } = codeProblems[pick.problem];
  const remove = useRemove(line, title);
  const add: Action = {
    label: 'Add item',
    onPress: () =>
      go.navigate('ItemForm', { assetTag: pick.code, forTray: true }),
  };
  const mayAdd = useCan('gear.edit') && pick.problem === 'unknown';
  return (
    <Row
      title={title}
      titleTone="danger"
      subtitle={advice ?? pick.code.slice(0, 80)}
      leading={warning}
      actions={mayAdd ? [add, remove] : [remove]}
    />
  );
}
