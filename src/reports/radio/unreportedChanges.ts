import { isRadioField, type RadioFieldName } from './radioFields';
import type { Differential } from '../../domain/differential';
import type { ExamFinding, ExamRegion } from '../../domain/exam';
import type { Fact, FieldFact } from '../../domain/fact';
import type { Intervention } from '../../domain/intervention';
import type { Note } from '../../domain/note';
import { listUnreportedChanges } from '../../domain/noteFacts';
import type { RegionEntry } from '../../domain/regionHistory';
import type { EntryOfKind, TimedEntry } from '../../domain/timedEntry';
import type { VitalSet } from '../../domain/vitalSet';

/** `before` is what was reported. It is null for an addition, and `after` is null for a removal. */
export interface Change<Value> {
  before: Value | null;
  after: Value | null;
}

/** The changes of one kind, by field name, region or entry id. */
export type Changes<Value, Key = string> = Map<Key, Change<Value>>;

export type RadioFieldFact = Extract<FieldFact, { name: RadioFieldName }>;

/** The unreported changes of a note, by the part of an update that reads them. */
export interface UnreportedChanges {
  fields: Changes<RadioFieldFact, RadioFieldName>;
  problems: Changes<Differential[]>;
  findings: Changes<ExamFinding, ExamRegion>;
  vitalSets: Changes<VitalSet>;
  interventions: Changes<Intervention>;
  regionEntries: Changes<RegionEntry>;
  moves: Changes<EntryOfKind<'move'>>;
  providerChanges: Changes<EntryOfKind<'providerChange'>>;
  urgencyChanges: Changes<EntryOfKind<'urgencyChange'>>;
  modeChanges: Changes<EntryOfKind<'modeChange'>>;
  earlierOutcomes: Changes<EntryOfKind<'earlierOutcome'>>;
}

type Side = keyof Change<unknown>;

function setSide<Value, Key>(
  changes: Changes<Value, Key>,
  key: Key,
  side: Side,
  value: Value,
): Changes<Value, Key> {
  return changes.set(key, { before: null, after: null, ...changes.get(key), [side]: value });
}

/** It returns the map that it updated, so that an unhandled kind is a type error. */
function addEntry(changes: UnreportedChanges, side: Side, entry: TimedEntry): Changes<TimedEntry> {
  switch (entry.kind) {
    case 'vitalSet':
      return setSide(changes.vitalSets, entry.id, side, entry);
    case 'intervention':
      return setSide(changes.interventions, entry.id, side, entry);
    case 'recheck':
    case 'resolution':
      return setSide(changes.regionEntries, entry.id, side, entry);
    case 'move':
      return setSide(changes.moves, entry.id, side, entry);
    case 'providerChange':
      return setSide(changes.providerChanges, entry.id, side, entry);
    case 'urgencyChange':
      return setSide(changes.urgencyChanges, entry.id, side, entry);
    case 'modeChange':
      return setSide(changes.modeChanges, entry.id, side, entry);
    case 'earlierOutcome':
      return setSide(changes.earlierOutcomes, entry.id, side, entry);
  }
}

function isRadioFieldFact(fact: FieldFact): fact is RadioFieldFact {
  return isRadioField(fact.name);
}

function addFact(changes: UnreportedChanges, side: Side, fact: Fact): Changes<unknown> {
  switch (fact.type) {
    case 'field':
      return isRadioFieldFact(fact)
        ? setSide(changes.fields, fact.name, side, fact)
        : changes.fields;
    case 'problems':
      return setSide(changes.problems, fact.type, side, fact.problems);
    case 'finding':
      return setSide(changes.findings, fact.region, side, fact.finding);
    case 'entry':
      return addEntry(changes, side, fact.entry);
  }
}

export function groupUnreportedChanges(note: Note): UnreportedChanges {
  const changes: UnreportedChanges = {
    fields: new Map(),
    problems: new Map(),
    findings: new Map(),
    vitalSets: new Map(),
    interventions: new Map(),
    regionEntries: new Map(),
    moves: new Map(),
    providerChanges: new Map(),
    urgencyChanges: new Map(),
    modeChanges: new Map(),
    earlierOutcomes: new Map(),
  };
  for (const { before, after } of listUnreportedChanges(note)) {
    if (before) addFact(changes, 'before', before);
    if (after) addFact(changes, 'after', after);
  }
  return changes;
}

/** Whether there is a change that an update reads. A change to an omitted field is none. */
export function hasChanges(changes: UnreportedChanges): boolean {
  return Object.values(changes).some(({ size }) => size > 0);
}

/** The changes to something that was reported: its edit or its removal. */
export function listEdits<Value, Key>(
  changes: Changes<Value, Key>,
): { before: Value; after: Value | null }[] {
  return [...changes.values()].flatMap(({ before, after }) => (before ? { before, after } : []));
}

export function isAddition(changes: Changes<unknown>, key: string): boolean {
  return changes.get(key)?.before === null;
}
