import { GIGABYTE, LIMITS, MEGABYTE } from './limits';

const CHOOSE = 'Choose the export.zip that Health made, or the export.xml inside it.';
const AGAIN = 'Copy it again, or export again from Health.';

const counted = (count: number): string => count.toLocaleString('en-US');

const MESSAGES = {
  empty: `This file is empty. ${AGAIN}`,
  'cannot-read': 'This file could not be read. It may have been moved or changed; choose it again.',
  'not-an-export': `This file is not a Health export: it is neither a zip nor Health's XML in UTF-8. ${CHOOSE}`,
  'clinical-document': `This is export_cda.xml, Health's copy for clinics, which has no sleep or workouts. ${CHOOSE}`,
  'cut-off': `This export is cut off before its end. ${AGAIN}`,
  'nothing-readable':
    'None of the sleep, heart and workout rows in this export could be read: their dates or values are not written in a form that we know.',
  'zip-cut-off': `This zip is cut off before its end. ${AGAIN}`,
  'zip-damaged': `This zip is damaged. ${AGAIN}`,
  'zip-locked': 'This zip has a password. Unzip it and choose the export.xml inside.',
  'zip-method':
    'This zip is packed in a way that we cannot open. Unzip it and choose the export.xml inside.',
  'zip-without-export': `There is no Health export inside this zip. ${CHOOSE}`,
  'zip-with-several': 'This zip holds more than one Health export. Unzip it and choose one.',
  'zip-too-full': `This zip holds too many files: the limit is ${counted(LIMITS.zipEntries)}, of which ${LIMITS.zipXmlEntries} may be XML. Unzip it and choose the export.xml inside.`,
  'too-large': `This export is larger than the limit of ${LIMITS.fileBytes / GIGABYTE} GB.`,
  'row-too-long': `A row in this export is longer than the limit of ${LIMITS.rowBytes / MEGABYTE} MB, so the file is probably damaged. ${AGAIN}`,
  'too-many-samples': `This export has more than the limit of ${counted(LIMITS.samples)} sleep, heart and workout rows.`,
} as const;

export type ExportProblem = keyof typeof MESSAGES;

/** The message is ready to show to a runner. */
export class ExportError extends Error {
  override readonly name = 'ExportError';
  readonly problem: ExportProblem;

  constructor(problem: ExportProblem, options?: ErrorOptions) {
    super(MESSAGES[problem], options);
    this.problem = problem;
  }
}
