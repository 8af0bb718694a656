import { router } from 'expo-router';
import { useDeferredValue, useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutRectangle, type ScrollView } from 'react-native';

import { advisor, useApp, usePro } from '@/state/instance';
import { palette, space, tone } from '@/theme';
import { HrvChart } from '../charts/HrvChart';
import { useUnread } from '../charts/use-unread';
import { PAID_CARD_NAMES, PAID_CARDS, type PaidCard } from '../paywall/paid-cards';
import { FillProgress } from '../shell/FillProgress';
import { ListCard, SectionTitle } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { IconRow } from '../ui/IconRow';
import { Note } from '../ui/Note';
import { RadioGroup } from '../ui/RadioGroup';
import { Screen } from '../ui/Screen';
import { Touchable } from '../ui/Touchable';
import { HrvYear, LoadTrend, SleepOwed, Vo2Trend, type Period } from './TrendCharts';
import { useClosedWeek, useTrendDays } from './use-trends';
import { VerdictStrip } from './VerdictStrip';
import { WeekBreakdown } from './WeekBreakdown';
import { WeekSummaryCard } from './WeekSummaryCard';
import { YearOfVerdicts } from './YearOfVerdicts';

const PERIODS = [
  { value: 'week', label: 'Week' },
  { value: 'year', label: 'Year' },
] as const;

/** Above a card that has just opened, so that the confirmation does not cover it. */
const TOAST_ROOM = 128;

function LockedCard({ name, onPress }: { name: PaidCard; onPress(): void }): ReactElement {
  return (
    <Touchable
      testID={`locked-${name}`}
      aria-label={`${PAID_CARDS[name].title}, locked. ${PAID_CARDS[name].text}`}
      onPress={onPress}
    >
      <ListCard>
        <IconRow {...PAID_CARDS[name]}>
          <Icon name="lock-closed" color={palette.actionText} />
        </IconRow>
      </ListCard>
    </Touchable>
  );
}

export function TrendsScreen(): ReactElement {
  const pro = usePro();
  const empty = useApp((state) => state.history.size === 0);
  const problem = useApp((state) => state.problem);
  const source = useApp((state) => state.source);
  const { why } = useUnread();
  const days = useTrendDays();
  const week = useClosedWeek();
  const [wanted, setWanted] = useState<Period>('week');
  const period = pro ? wanted : 'week';
  // The load chart is two screens down, so it follows the switch and never delays it.
  const loadPeriod = useDeferredValue(period);
  const scrollRef = useRef<ScrollView>(null);
  const tapped = useRef<PaidCard | null>(null);
  useEffect(() => void (pro && advisor.loadYear()), [pro, source]);

  if (empty) {
    return (
      <Screen testID="trends" title="Trends">
        <EmptyState
          testID="trends-empty"
          icon="trending-up"
          title={why.title}
          text={problem ? `${why.text} Try again on the Today tab.` : why.text}
        />
      </Screen>
    );
  }

  const open: Record<PaidCard, ReactElement> = {
    year: (
      <>
        <YearOfVerdicts days={days.year} />
        {period === 'year' && <HrvYear days={days.year} />}
      </>
    ),
    hrv: <HrvChart testID="hrv-60" nights={days.paidHrv} dated />,
    load: <LoadTrend key={loadPeriod} period={loadPeriod} days={days[loadPeriod]} />,
    vo2: <Vo2Trend days={days.year} />,
    sleep: <SleepOwed days={days.sleep} />,
    week: <WeekBreakdown {...week} />,
  };

  function choose(next: Period): void {
    tapped.current = null;
    setWanted(next);
    if (next === 'year' && !pro) router.push('/paywall');
  }

  /** The cards above it open too, and would push the one that was tapped off the screen. */
  function keepInView(name: PaidCard, { y, height }: LayoutRectangle): void {
    if (tapped.current !== name || height === 0) return;
    tapped.current = null;
    scrollRef.current?.scrollTo({ y: y - TOAST_ROOM, animated: false });
  }

  function unlock(name: PaidCard): void {
    tapped.current = name;
    setWanted('week');
    router.push('/paywall');
  }

  return (
    <Screen testID="trends" title="Trends" scrollRef={scrollRef}>
      <FillProgress />
      {problem && (
        <Note testID="trends-problem" icon="alert-circle" tone={tone.amber} title={why.title}>
          {why.text}
        </Note>
      )}
      <WeekSummaryCard {...week} />
      <RadioGroup
        name="Period"
        testID="period"
        options={PERIODS}
        selected={period}
        onSelect={choose}
      />
      {period === 'week' && (
        <>
          <VerdictStrip
            days={days.week}
            heading={<SectionTitle>{`Verdicts · ${days.week.length} days`}</SectionTitle>}
          />
          <HrvChart testID="trends-hrv" nights={days.hrv} dated />
        </>
      )}
      {PAID_CARD_NAMES.map((name) =>
        pro ? (
          <View
            key={name}
            style={styles.cards}
            onLayout={({ nativeEvent }) => keepInView(name, nativeEvent.layout)}
          >
            {open[name]}
          </View>
        ) : (
          <LockedCard key={name} name={name} onPress={() => unlock(name)} />
        ),
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ cards: { gap: space.lg } });
