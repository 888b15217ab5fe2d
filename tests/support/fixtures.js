import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';

const locate = (name) => path.join(__dirname, '../fixtures', name);

export const fixtureNames = (folder) => readdirSync(locate(folder));
export const fixtureBytes = (name) => readFileSync(locate(name));
export const fixtureJson = (name) => JSON.parse(fixtureBytes(name));

export const REJECTION_CAUSES = {
  '30-february.json': 'Session 1: startedAt must be a real date and time',
  'before-over-100.json': 'Session 1: before must be 0 to 100',
  'blank-coping-name.json': 'Coping 1: name must have 1 to 20 characters',
  'cut-short.json': 'It is no longer valid JSON: it was cut short or edited',
  'empty.json': 'It is empty',
  'newer-version.json': 'It was made by a newer version',
  'no-copings-in-session.json': 'Session 1: copingIds must list at least one coping',
  'note-too-long.json': 'Session 1: note must have at most 100 characters',
  'one-id-two-sessions.json': 'Session 2: id is the same as that of session 1',
  'other-app.json': 'It is not a backup from this app',
  'unknown-emotion.json':
    'Session 1: emotionId must be one of irritation, anxiety, anger, fear, sadness, loneliness, tiredness, worry',
};
