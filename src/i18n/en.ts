import { APP_STRINGS } from './en/app';
import { COMMON_STRINGS } from './en/common';
import { ENTRIES_STRINGS } from './en/entries';
import { EXAM_STRINGS } from './en/exam';
import { FORMS_STRINGS } from './en/forms';
import { NOTE_STRINGS } from './en/note';
import { NOTE_LIST_STRINGS } from './en/noteList';
import { OVERVIEW_STRINGS } from './en/overview';
import { PLAN_STRINGS } from './en/plan';
import { RADIO_STRINGS } from './en/radio';
import { REPORTS_STRINGS } from './en/reports';
import { SIGNS_STRINGS } from './en/signs';
import { TIME_STRINGS } from './en/time';
import { VITALS_STRINGS } from './en/vitals';

/** Every user-facing string. None may advise, judge a value, or give a clinical example. */
export const strings = {
  ...APP_STRINGS,
  ...COMMON_STRINGS,
  ...ENTRIES_STRINGS,
  ...EXAM_STRINGS,
  ...FORMS_STRINGS,
  ...NOTE_STRINGS,
  ...NOTE_LIST_STRINGS,
  ...OVERVIEW_STRINGS,
  ...PLAN_STRINGS,
  ...RADIO_STRINGS,
  ...REPORTS_STRINGS,
  ...SIGNS_STRINGS,
  ...TIME_STRINGS,
  ...VITALS_STRINGS,
};
