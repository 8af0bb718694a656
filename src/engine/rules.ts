import type { Activity } from './readings/samples';

const ESTIMATED_INTENSITY: Record<Activity, number> = {
  run: 1.5,
  multisport: 1,
  hiit: 1.5,
  cycle: 1.2,
  swim: 1.2,
  row: 1.2,
  elliptical: 1.2,
  hike: 0.9,
  strength: 0.8,
  walk: 0.5,
  yoga: 0.3,
  pilates: 0.3,
  flexibility: 0.3,
  mindAndBody: 0.3,
  cooldown: 0.3,
  other: 1,
};

/**
 * Every tunable number. These are product decisions, not clinical limits, and the screens'
 * explanations read them from here. `…Hour` is a local clock hour; `…Min` is minutes.
 */
export const RULES = {
  sleep: {
    joinGapMin: 120,
    eveningHour: 21,
    morningHour: 6,
    nightMin: 120,
    shiftSleepMin: 180,
    shiftTimesNight: 2,
    fragmentMin: 60,
    partialUnderMin: 180,
    stagedShare: 0.8,
    dateLineHours: 12,
    usualNights: 28,
    usualNeeds: 7,
    usualPercentiles: [0.25, 0.75],
    badShortfallMin: 60,
    owedNights: 7,
  },
  hrv: {
    validMs: [3, 300],
    bridgeGapMin: 30,
    fallbackHours: [1, 6],
    wild: { needsSamples: 3, timesMedian: 2 },
    /** A baseline night this many times the median of the others is pointed out. */
    outlierTimesMedian: 2,
    sourceGivesWayNights: 3,
    baselineNights: 7,
    missingAfterNights: 3,
    awayFromDays: 7,
    leastSdMs: 1,
    okFromZ: -1,
    badAtZ: -1.5,
  },
  restingHr: {
    validBpm: [25, 130],
    cutoffHour: 12,
    baselineDays: 7,
    baselineNeeds: 3,
    warnOverBpm: 3,
    badOverBpm: 5,
  },
  vo2Max: { valid: [10, 100] },
  baselineWithinDays: 60,
  sourceDays: 60,
  score: { middle: 50, fullScaleZ: 2, penalty: 10, readyFrom: 67, easyFrom: 34 },
  workoutHeartRate: { validBpm: [30, 240], bucketMin: 3, leastCoverage: 0.5 },
  load: {
    capMin: 360,
    realWorkReserve: 0.4,
    copyOverlap: 0.5,
    banister: { scale: 0.64, exponent: 1.92 },
    restingDays: 28,
    defaultRestingBpm: 60,
    maxHr: {
      base: 208,
      perYear: 0.7,
      unknownAge: 190,
      valid: [100, 230],
      workoutMin: 10,
      workoutShare: 0.95,
    },
    estimatedIntensity: ESTIMATED_INTENSITY,
    usualEndsDaysAgo: [8, 35],
    usualNeedsSums: 8,
    balanced: [0.8, 1.3],
    neverSpikeUpTo: 60,
    ratioNeedsOver: 60,
    easyRunsPriced: 5,
  },
  effort: {
    joinGapMin: 15,
    /** A shorter one is no run, for habits and breaks. */
    runMin: 10,
    longRunMin: 90,
    /** Each pair is least minutes and least share of heart-rate reserve. */
    long: [[150, 0.6]],
    quality: [
      [10, 0.9],
      [20, 0.8],
      [45, 0.75],
    ],
    race: [
      [35, 0.9],
      [80, 0.85],
      [150, 0.75],
      [240, 0.4],
    ],
    raceWithoutHeartRateMin: 180,
    leftRecordingOverMin: 120,
    /** The hardest `minutes` of a run, after its first `afterMin`, at this reserve and this far above the median run. */
    repeats: { afterMin: 10, minutes: 9, reserve: 0.8, above: 0.15 },
    briskRun: { minutes: 20, reserve: 0.7, percentile: 0.25, above: 0.08, aboveMedian: 0.04 },
    medianRun: { needsRuns: 8, reserve: [0.6, 0.68] },
  },
  habits: { days: 56, needsRuns: 4, recentDays: 28, longRunNeedsWeeks: 2 },
  session: {
    stepMin: 5,
    easy: { warmupMin: 10, cooldownMin: 5, shortMin: 30, longMin: 45, longFromScore: 50 },
    walk: { warmupMin: 5, cooldownMin: 5, shortMin: 20, longMin: 30, longFromScore: 25, zone: 1 },
    offUnderScore: 15,
    steadyFromScore: 25,
    quality: {
      warmupMin: 15,
      cooldownMin: 10,
      leastEasyMin: 15,
      longestJogMin: 2,
      leastWorkShare: 0.4,
    },
    qualityZones: { intervals: [4, 5], tempo: [3, 4] },
    /** Each pair is repeats × minutes. */
    qualityByVolume: [
      { fromWeeklyMin: 0, intervals: [6, 1], tempo: [2, 6] },
      { fromWeeklyMin: 120, intervals: [4, 3], tempo: [1, 20] },
      { fromWeeklyMin: 240, intervals: [5, 3], tempo: [3, 8] },
      { fromWeeklyMin: 360, intervals: [5, 4], tempo: [3, 10] },
    ],
    zoneEdges: [0.6, 0.7, 0.8, 0.9],
    highestEasyZone: 2,
    timesLongestRun: 1.2,
    shortestRunMin: 15,
    leastScaledMin: 20,
    daysInARow: { most: 2, upToDaysAWeek: 3 },
    shortenedLongShare: 2 / 3,
    longRunsApartDays: 5,
    doneShare: 0.6,
    doneEarly: { days: { quality: 2, long: 3 }, share: 0.8, timesOwnDay: 1.3 },
    waitsDays: { quality: 6, long: 2 },
  },
  caution: {
    afterRace: {
      minutesADay: 20,
      days: [3, 14],
      halvedUnder: 0.7,
      neverHalvedFromMin: 360,
      noRunFromMin: 150,
      noRunDays: 3,
    },
    sleepUnderMin: 300,
    restingOverMedianBpm: 8,
    hrvTimesMedian: 2,
    medianNeeds: 14,
    habitDays: 28,
    habitRuns: 4,
    lowWeekShare: 0.8,
    restVerdicts: { count: 3, of: 4 },
    recentDays: 6,
    recentQuality: 2,
  },
  timeOff: {
    breakDays: 11,
    breakShare: 0.25,
    /** A return lasts as long as the time off, within these. */
    returnDays: { break: [2, 42], injury: [2, 42], illness: [2, 7] },
    halves: { first: { share: 0.5, unplannedMin: 30 }, second: { share: 0.75, unplannedMin: 45 } },
  },
  race: {
    taperDays: { '5k': 3, '10k': 3, half: 7, marathon: 14, ultra: 14 },
    /** The first row that the days to go reach. A null `longShare` makes the long run an easy one. */
    taper: [
      { fromDays: 7, share: 0.75, longShare: 2 / 3, quality: true, mostMin: Infinity },
      { fromDays: 4, share: 0.5, longShare: null, quality: true, mostMin: Infinity },
      { fromDays: 2, share: 0.5, longShare: null, quality: false, mostMin: Infinity },
      { fromDays: 1, share: 0.5, longShare: null, quality: false, mostMin: 20 },
    ],
    /** What the forecast takes a race for, until it is run. */
    usualMin: { '5k': 25, '10k': 55, half: 120, marathon: 240, ultra: 420 },
    usualReserve: 0.8,
    mostYearsAhead: 2,
  },
  trainingWeek: {
    learnedFromWeeks: 8,
    needsWeeks: 4,
    rightShare: 0.8,
    latestWeeks: 2,
    timesMeanWeek: 1.2,
    mostQualityDays: 2,
    update: { share: 0.2, afterDays: 28 },
    longRun: { leastMin: 75, timesOthers: 1.3 },
    validMin: [10, 360],
    /** What a run starts at when it is set by hand. */
    usualMin: { easy: 30, quality: 45, long: 90 },
    lengthsMin: {
      walk: [20, 30, 45, 60],
      easy: [20, 30, 45, 60],
      quality: [30, 45, 60, 75],
      long: [75, 90, 120, 150],
    },
  },
  doubt: { spreadDays: 14, edgePoints: 3, sleepShortMin: 15 },
  week: { closesHour: 18, comparedWeeks: 3 },
  waking: { nights: 14, defaultHour: 7, earlyMin: 90, graceMin: 30, syncMin: 20 },
} as const;

/** How many earlier days one morning reads. */
export const LOOK_BACK_DAYS = 88;

/** The longest return, the time off behind it, and the usual running before that. */
export const TIME_OFF_DAYS = 2 * RULES.timeOff.returnDays.break[1] + RULES.caution.habitDays;
