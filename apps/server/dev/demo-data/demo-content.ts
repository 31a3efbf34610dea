import type { PhotoAnnotation } from '@shoe-repair/domain/photo-annotation';
import type { BuiltInServiceKey } from '../../src/features/catalog/built-in-services.ts';

export interface DemoArticle {
  /** The file name in `apps/mobile/assets/illustrations`. */
  illustration: string;
  background: string;
  description: string;
  serviceKeys: BuiltInServiceKey[];
  notes: string;
  /** Positioned on the article's first photo. */
  annotations?: Omit<PhotoAnnotation, 'id'>[];
}

export const DEMO_LIST_PRICES: Record<BuiltInServiceKey, number> = {
  steamCleaning: 2_500,
  dyeing: 3_500,
  stitching: 1_300,
  halfSole: 6_000,
  soleReplacement: 8_500,
  heelReplacement: 4_000,
};

export const DEMO_ARTICLES: DemoArticle[] = [
  {
    illustration: 'mans-shoe',
    background: '#E9E0D2',
    description: 'Brown derbies',
    serviceKeys: ['halfSole', 'heelReplacement', 'soleReplacement'],
    notes: 'Scuff on the left toe at drop-off.',
    annotations: [
      { kind: 'scuff', x: 0.74, y: 0.7 },
      { kind: 'worn', x: 0.25, y: 0.78 },
    ],
  },
  {
    illustration: 'running-shoe',
    background: '#DCE6EE',
    description: 'Running shoes',
    serviceKeys: ['steamCleaning', 'stitching'],
    notes: 'Wash the laces separately.',
  },
  {
    illustration: 'handbag',
    background: '#E6E0EE',
    description: 'Leather handbag',
    serviceKeys: ['stitching', 'dyeing'],
    notes: 'Handle is coming loose on one side.',
  },
  {
    illustration: 'womans-boot',
    background: '#F0E3DA',
    description: 'Red ankle boots',
    serviceKeys: ['dyeing', 'stitching', 'heelReplacement'],
    notes: 'Match the original red.',
  },
  {
    illustration: 'hiking-boot',
    background: '#DFE5DA',
    description: 'Hiking boots',
    serviceKeys: ['soleReplacement', 'steamCleaning'],
    notes: 'Needs them for a trip at the weekend.',
  },
  {
    illustration: 'high-heeled-shoe',
    background: '#F0DFDF',
    description: 'Court shoes',
    serviceKeys: ['heelReplacement', 'dyeing'],
    notes: 'Rubber tips, not metal.',
  },
  {
    illustration: 'flat-shoe',
    background: '#DCE8E6',
    description: 'Ballet flats',
    serviceKeys: ['halfSole', 'steamCleaning'],
    notes: 'Water stain on the right shoe.',
    annotations: [{ kind: 'stain', x: 0.71, y: 0.75 }],
  },
];

export const DEMO_FIRST_NAMES = [
  'Elif',
  'Jonas',
  'Amira',
  'Sofia',
  'Tom',
  'Mina',
  'Aoife',
  'Seán',
  'Niamh',
  'Conor',
  'Priya',
  'Marek',
];
export const DEMO_LAST_NAMES = [
  'Demir',
  'Weber',
  'Haddad',
  'Marino',
  'Becker',
  'Park',
  'Byrne',
  'O’Brien',
  'Kelly',
  'Walsh',
  'Nair',
];
