import { CANNED, defineFoods, FROZEN } from '../defineFoods.ts';

const SEAFOOD = { category: 'fish', location: 'fridge', pack: '300 g' } as const;
const THAWS_QUICKLY = { ...FROZEN, days: [null, 2, 270], pack: '450 g' } as const;

const fish = defineFoods(
  { ...SEAFOOD, days: [null, 2, 75], art: 'fish-fillet', contains: ['fish'] },
  [
    {
      names: 'fish, fish steaks, fish pie mix, oily fish, white-fleshed fish',
      varieties: [
        {
          names: 'white fish',
          days: [null, 2, 210],
          varieties: [
            {
              names: 'cod, cod loins, codfish, black cod',
              varieties: [{ names: 'frozen cod', ...THAWS_QUICKLY }],
            },
            { names: 'haddock', varieties: ['smoked haddock'] },
            'pollock, pollack, coley',
            'hake',
            'tilapia',
            'basa, swai, pangasius',
            'halibut, halibut steaks',
            'sole, dover sole, lemon sole',
            'plaice, flounder',
            'sea bass, bass, branzino, striped bass',
            'sea bream, bream',
            'snapper, red snapper',
            'barramundi',
            'whiting',
            'hoki, blue grenadier',
            'flathead',
            'monkfish',
            'catfish',
            'mahi mahi',
            'grouper',
            'turbot',
            'john dory',
            'red mullet, mullet',
            'skate, skate wings',
            'perch',
            'pike',
            'rockfish',
            'gurnard',
            'brill',
            'ling',
            'orange roughy',
            'walleye',
            { names: 'frozen white fish, frozen fish', ...THAWS_QUICKLY },
          ],
        },
        {
          names: 'salmon, salmon steaks, sockeye salmon, side of salmon, king salmon, coho salmon',
          varieties: [{ names: 'frozen salmon', ...THAWS_QUICKLY }],
        },
        { names: 'trout, rainbow trout, sea trout, ocean trout, arctic char', art: 'fish' },
        { names: 'mackerel', art: 'fish' },
        'tuna steaks, fresh tuna, raw tuna, frozen tuna, tuna fillets, tuna loin, sushi grade tuna, ahi tuna, yellowfin tuna, bluefin tuna',
        'swordfish, swordfish steaks',
        'herring',
        'fresh sardines',
        'fresh anchovies',
        'bluefish',
        'kingfish, yellowtail',
        'eel',
        'whitebait',
        'carp',
        'shad',
      ],
    },
    {
      names: 'smoked salmon, lox, gravlax, hot smoked salmon, smoked trout',
      days: [null, 14, 270],
      pack: '100 g',
    },
    { names: 'smoked mackerel, kippers', days: [null, 14, 270], pack: '200 g' },
    { names: 'pickled herring, rollmops', days: [null, 14, null], art: 'fish' },
    { names: 'salt cod, saltfish, bacalao', days: [null, 180, 360] },
    {
      names:
        'fish roe, caviar, roe, salmon roe, tobiko, beluga caviar, trout roe, lumpfish roe, cod roe',
      days: [null, 14, null],
      pack: '50 g',
      art: 'jar',
    },
    {
      names: 'crab sticks, imitation crab, imitation crab meat, surimi, seafood sticks',
      days: [null, 7, 270],
      art: 'crab',
      contains: ['fish', 'crustacean', 'egg', 'gluten'],
    },
    {
      names: 'fish fingers, fish sticks, breaded fish, battered fish',
      ...THAWS_QUICKLY,
      contains: ['fish', 'gluten'],
    },
    { names: 'fish cakes', contains: ['fish', 'gluten', 'egg', 'milk', 'nightshade'] },
  ],
);

const cannedFish = defineFoods(
  { ...CANNED, days: [1095, 3, 60], pack: '145 g', contains: ['fish'] },
  [
    'canned tuna, tuna, tuna fish, albacore tuna, white tuna, white albacore tuna, tuna flakes, tuna in spring water',
    'canned salmon, pink salmon, red salmon',
    'canned mackerel',
    { names: 'sardines, pilchards', pack: '120 g' },
    { names: 'anchovies', pack: '50 g', varieties: ['anchovy paste'] },
  ],
);

const shellfish = defineFoods(
  { ...SEAFOOD, days: [null, 2, 180], art: 'shrimp', contains: ['crustacean'] },
  [
    {
      names:
        'shrimp, prawns, shrimps, king prawns, tiger prawns, tiger shrimp, brown shrimp, rock shrimp, gulf shrimp, white shrimp, salad shrimp',
      varieties: [
        { names: 'frozen shrimp, frozen prawns, frozen king prawns', ...THAWS_QUICKLY },
        'langoustines',
        'crayfish, crawfish, crawfish tails, yabbies',
      ],
    },
    {
      names: 'scampi, breaded shrimp, breaded prawns, popcorn shrimp',
      ...THAWS_QUICKLY,
      art: 'fried-shrimp',
      contains: ['crustacean', 'gluten'],
    },
    {
      names:
        'crab, crab meat, lump crab meat, crab legs, crab claws, king crab, snow crab, brown crab meat, white crab meat, dressed crab, blue crab, dungeness crab, soft-shell crabs, alaska king crab, backfin crab meat',
      days: [null, 2, 90],
      art: 'crab',
      varieties: [{ names: 'canned crab, canned crab meat', ...CANNED, pack: '170 g' }],
    },
    { names: 'lobster, lobster tails, lobster meat', art: 'lobster' },
    {
      names: 'mixed seafood, seafood, seafood mix, marinara mix, shellfish',
      contains: ['crustacean', 'mollusc', 'fish'],
    },
  ],
);

const molluscs = defineFoods(
  { ...SEAFOOD, days: [null, 2, 90], art: 'oyster', contains: ['mollusc'] },
  [
    { names: 'mussels', pack: '1 kg' },
    {
      names:
        'clams, littleneck clams, cockles, pipis, vongole, manila clams, razor clams, cherrystone clams, steamer clams, clam meat, soft-shell clams, hard-shell clams, cherrystones, littlenecks',
      pack: '500 g',
      varieties: [{ names: 'canned clams', ...CANNED, pack: '185 g' }],
    },
    { names: 'oysters', pack: '1 pcs' },
    'scallops, sea scallops, bay scallops, king scallops',
    { names: 'sea urchin, uni', days: [null, 2, null] },
    { names: 'squid, calamari, squid rings, squid tubes, cuttlefish', art: 'squid' },
    { names: 'octopus', art: 'squid' },
  ],
);

export const seafood = [...fish, ...cannedFish, ...shellfish, ...molluscs];
