import { router } from 'expo-router';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View, type LayoutRectangle, type ScrollView } from 'react-native';

import { WEEK_DAYS, weekdayOf } from '@/engine/support/calendar';
import { daysEnding, type Day } from '@/engine/day';
import { RULES } from '@/engine/rules';
import { lastClosedWeek, summariseWeek } from '@/engine/week/summary';
import { FREE_DAYS } from '@/services/billing/billing';
import { advisor, useApp, usePro } from '@/state/instance';
import { palette, space } from '@/theme';
import { HrvChart } from '../charts/HrvChart';
import { FillProgress } from '../shell/FillProgress';
import { EmptyState } from '../ui/EmptyState';
import { RadioGroup } from '../ui/RadioGroup';
import { Icon } from '../ui/Icon';
import { IconRow } from '../ui/IconRow';
import { Screen } from '../ui/Screen';
import { ListCard } from '../ui/Card';
import { Touchable } from '../ui/Touchable';
import { PAID_CARD_NAMES, PAID_CARDS, type PaidCard } from './paid-cards';
import { HrvYear, LoadTrend, SleepOwed, Vo2Trend } from './TrendCharts';
import { VerdictStrip } from './VerdictStrip';
import { WeekBreakdown } from './WeekBreakdown';
import { WeekSummaryCard } from './WeekSummaryCard';
import { YearOfVerdicts } from './YearOfVerdicts';

type Period = 'week' | 'year';

const PERIODS = [
  { value: 'week', label: 'Week' },
  { value: 'year', label: 'Year' },
] as const;

const YEAR_WEEKS = 52;
const PAID_HRV_NIGHTS = 60;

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
  const history = useApp((state) => state.history);
  const today = useApp((state) => state.today);
  const source = useApp((state) => state.source);
  const closedWeek = useApp(({ now, zone }) => lastClosedWeek(source?.asOf(now) ?? now, zone));
  const [wanted, setWanted] = useState<Period>('week');
  const scrollRef = useRef<ScrollView>(null);
  const tapped = useRef<PaidCard | null>(null);
  useEffect(() => void (pro && advisor.loadYear()), [pro, source]);

  const last = (count: number): Day[] => daysEnding(history, today, count);
  const year = last((YEAR_WEEKS - 1) * WEEK_DAYS + weekdayOf(today) + 1);
  const week = summariseWeek(history, closedWeek);

  if (history.size === 0) {
    return (
      <Screen testID="trends" title="Trends">
        <EmptyState
          testID="trends-empty"
          icon="trending-up"
          title="Nothing here yet"
          text="Trends fill in once Health has been read on the Today tab."
        />
      </Screen>
    );
  }

  const period = pro ? wanted : 'week';
  const loadDays =
    period === 'week'
      ? last(WEEK_DAYS)
      : year.filter(({ date: day }) => (today - day) % WEEK_DAYS === 0);
  const open: Record<PaidCard, ReactElement | false> = {
    hrv: <HrvChart testID="hrv-60" nights={last(PAID_HRV_NIGHTS)} />,
    vo2: <Vo2Trend days={year} />,
    sleep: <SleepOwed days={last(RULES.sleep.owedNights)} />,
    week: <WeekBreakdown week={week} />,
    year: period === 'week' && <YearOfVerdicts days={year} />,
    load: <LoadTrend period={period} days={loadDays} />,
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
    scrollRef.current?.scrollTo({ y: y - space.lg, animated: false });
  }

  function unlock(name: PaidCard): void {
    tapped.current = name;
    setWanted('week');
    router.push('/paywall');
  }

  return (
    <Screen testID="trends" title="Trends" scrollRef={scrollRef}>
      <FillProgress />
      <WeekSummaryCard week={week} />
      <RadioGroup
        name="Period"
        testID="period"
        options={PERIODS}
        selected={period}
        onSelect={choose}
      />
      {period === 'week' ? (
        <>
          <VerdictStrip days={last(FREE_DAYS.verdicts)} />
          <HrvChart testID="trends-hrv" nights={last(FREE_DAYS.hrv)} />
        </>
      ) : (
        <>
          <YearOfVerdicts days={year} />
          <HrvYear days={year} />
        </>
      )}
      {PAID_CARD_NAMES.map((name) => {
        if (!pro) return <LockedCard key={name} name={name} onPress={() => unlock(name)} />;
        const card = open[name];
        return (
          card && (
            <View key={name} onLayout={({ nativeEvent }) => keepInView(name, nativeEvent.layout)}>
              {card}
            </View>
          )
        );
      })}
    </Screen>
  );
}
