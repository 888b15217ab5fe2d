export const DEFAULT_ICON = 'sparkles';

export const COPING_ICONS = [
  { name: 'heart', label: 'Heart' },
  { name: 'wind', label: 'Wind' },
  { name: 'person-standing', label: 'Person' },
  { name: 'footprints', label: 'Footprints' },
  { name: 'music', label: 'Notes' },
  { name: 'coffee', label: 'Cup' },
  { name: 'bath', label: 'Bathtub' },
  { name: 'pen-line', label: 'Pen' },
  { name: 'sun', label: 'Sun' },
  { name: 'moon', label: 'Moon' },
  { name: 'leaf', label: 'Leaf' },
  { name: 'book-open', label: 'Book' },
  { name: 'phone', label: 'Phone' },
  { name: 'paw-print', label: 'Paw' },
  { name: 'bike', label: 'Bicycle' },
  { name: 'bed', label: 'Bed' },
  { name: 'palette', label: 'Palette' },
  { name: DEFAULT_ICON, label: 'Sparkles' },
];
