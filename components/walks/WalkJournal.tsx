import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { RowSkeletons } from '@/components/ui/Skeleton';
import type { JournalWalk } from '@/domain/walks/queue';
import { getRecentWeeks, groupByWeek, type WalkWeek } from '@/domain/walks/weeks';
import { useFormatContext } from '@/hooks/core/use-format-context';
import { usePets } from '@/hooks/pets/use-pets';
import { useActiveWalk } from '@/hooks/walks/use-active-walk';
import { useJournal } from '@/hooks/walks/use-journal';
import { selectWalkPets } from '@/hooks/walks/use-walk-pets';
import { t } from '@/locales/translate';
import { SIZES, SPACE } from '@/theme/tokens';

import { ActiveWalkCard } from './ActiveWalkCard';
import { StartWalkPanel } from './StartWalkPanel';
import { StreakCard } from './StreakCard';
import { UnreadableWalksBanner } from './UnreadableWalksBanner';
import { WalkRow } from './WalkRow';
import { WeekHeading } from './WeekHeading';
import { WeeksChart } from './WeeksChart';

type Row = { key: string } & (
  | { kind: 'week'; week: WalkWeek }
  | { kind: 'walk'; walk: JournalWalk; isFirst: boolean }
  | { kind: 'chart' }
);

/** The chart follows the newest week. */
function toRows(weeks: WalkWeek<JournalWalk>[]): Row[] {
  return weeks.flatMap((week, weekIndex) => {
    const rows: Row[] = [
      { kind: 'week', key: `week:${week.firstEpochDay}`, week },
      ...week.walks.map((walk, index): Row => ({
        kind: 'walk',
        key: `walk:${walk.id}`,
        walk,
        isFirst: index === 0,
      })),
    ];
    return weekIndex === 0 ? [...rows, { kind: 'chart', key: 'chart' }] : rows;
  });
}

/** A leaf component, so that a new sample does not render the list. */
function WalkPanel({ userId, walks }: { userId: string; walks: JournalWalk[] }): ReactNode {
  const activeWalk = useActiveWalk();
  if (activeWalk) return <ActiveWalkCard walk={activeWalk} />;
  return <StartWalkPanel userId={userId} latestWalk={walks[0]} />;
}

export function WalkJournal({ userId }: { userId: string }): ReactNode {
  const journal = useJournal({ isLive: true });
  const { walks, currentWeekStart, hasRecentWeeks } = journal;
  const { firstWeekdayIndex } = useFormatContext();
  const pets = usePets(userId).items;
  const weeks = useMemo(
    () => groupByWeek(walks.items, firstWeekdayIndex),
    [walks.items, firstWeekdayIndex]
  );
  const rows = useMemo(() => toRows(weeks), [weeks]);

  function renderRow(row: Row): ReactElement {
    switch (row.kind) {
      case 'week': {
        const isComplete = !walks.hasNextPage || row.week !== weeks.at(-1);
        return (
          <WeekHeading
            week={row.week}
            currentWeekStart={currentWeekStart}
            isComplete={isComplete}
          />
        );
      }
      case 'walk':
        return (
          <WalkRow
            walk={row.walk}
            pets={selectWalkPets(pets, row.walk)}
            hasDivider={!row.isFirst}
          />
        );
      case 'chart': {
        const recentWeeks = hasRecentWeeks ? getRecentWeeks(weeks, currentWeekStart) : [];
        return <WeeksChart weeks={recentWeeks} currentWeekStart={currentWeekStart} />;
      }
    }
  }

  return (
    <PagedList
      list={{ ...walks, items: rows }}
      skeleton={<RowSkeletons pictureSize={SIZES.touchTarget} />}
      getKey={row => row.key}
      renderItem={renderRow}
      header={
        <View style={styles.header}>
          <UnreadableWalksBanner userId={userId} />
          <StreakCard journal={journal} />
          <WalkPanel userId={userId} walks={walks.items} />
        </View>
      }
      emptyState={
        <View>
          <EmptyState
            illustration="service-dog"
            title={t('walks.emptyTitle')}
            message={t('walks.emptyMessage')}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ header: { paddingTop: SPACE.md, gap: SPACE.lg } });
