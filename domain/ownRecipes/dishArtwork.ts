import type { ArtworkName } from '../../shared/artwork';

interface Dish {
  artwork: ArtworkName;
  label: string;
  titlePattern: RegExp;
}

const DEFAULT_ARTWORK = 'fork-and-knife-with-plate';

/** The pictures that an own recipe can have. The first whose pattern matches the title is proposed. */
export const DISHES: readonly Dish[] = [
  { artwork: 'soup-bowl', label: 'Soup', titlePattern: /soup|chowder|broth/i },
  { artwork: 'green-salad', label: 'Salad', titlePattern: /salad|slaw/i },
  { artwork: 'curry-rice', label: 'Curry', titlePattern: /curry|masala|korma|\bdh?aa?h?l\b/i },
  { artwork: 'casserole-dish', label: 'Bake', titlePattern: /casserole|lasagn|gratin|\bbake\b/i },
  {
    artwork: 'spaghetti',
    label: 'Pasta',
    titlePattern: /pasta|spaghetti|linguine|penne|macaroni|gnocchi|orzo|carbonara/i,
  },
  { artwork: 'steaming-bowl', label: 'Noodles', titlePattern: /noodle|ramen|udon|\bpho\b/i },
  { artwork: 'stir-fry', label: 'Stir-fry', titlePattern: /stir.?fr/i },
  {
    artwork: 'pot-of-food',
    label: 'Stew',
    titlePattern: /stew|chill?i con|tagine|goulash|braise/i,
  },
  {
    artwork: 'shallow-pan-of-food',
    label: 'Rice',
    titlePattern: /\brice|risotto|paella|pilaf|biryani/i,
  },
  { artwork: 'pizza', label: 'Pizza', titlePattern: /pizza/i },
  { artwork: 'taco', label: 'Tacos', titlePattern: /taco|burrito|fajita|quesadilla/i },
  { artwork: 'sandwich', label: 'Sandwich', titlePattern: /sandwich|burger|toastie/i },
  { artwork: 'pancakes', label: 'Pancakes', titlePattern: /pancake|cr[eê]pe|waffle/i },
  { artwork: 'fish-plate', label: 'Fish', titlePattern: /fish|salmon|\bcod\b|prawn|shrimp|tuna/i },
  { artwork: 'pie', label: 'Pie', titlePattern: /\b(pie|tart|quiche|crumble)s?\b/i },
  { artwork: 'shortcake', label: 'Cake', titlePattern: /cake|muffin|brownie/i },
  { artwork: 'cookie', label: 'Biscuits', titlePattern: /cookie|biscuit|shortbread/i },
  { artwork: 'bread', label: 'Bread', titlePattern: /bread\b|loaf|focaccia|\bbuns?\b/i },
  { artwork: 'porridge-bowl', label: 'Porridge', titlePattern: /porridge|\boat|granola/i },
  { artwork: 'omelette', label: 'Eggs', titlePattern: /omelet|frittata|\beggs?\b/i },
  { artwork: 'roast-tray', label: 'Roast', titlePattern: /roast|tray|chicken/i },
  { artwork: 'smoothie', label: 'Drink', titlePattern: /smoothie|shake|lemonade/i },
  { artwork: 'grain-bowl', label: 'Bowl', titlePattern: /bowl|quinoa|couscous/i },
  { artwork: DEFAULT_ARTWORK, label: 'Plate', titlePattern: /plate/i },
];

export function proposeArtwork(title: string): ArtworkName {
  return DISHES.find(({ titlePattern }) => titlePattern.test(title))?.artwork ?? DEFAULT_ARTWORK;
}
