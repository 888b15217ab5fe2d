export const TRIGGERS = [
  { id: 'work', label: 'Work' },
  { id: 'relationships', label: 'Relationships' },
  { id: 'family', label: 'Family' },
  { id: 'health', label: 'Health' },
  { id: 'money', label: 'Money' },
  { id: 'school', label: 'School' },
  { id: 'chores', label: 'Home chores' },
  { id: 'other', label: 'Other' },
];

export const TRIGGER_IDS = TRIGGERS.map(({ id }) => id);
export const TRIGGER_BY_ID = Object.fromEntries(TRIGGERS.map((trigger) => [trigger.id, trigger]));
