import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import Globe from 'lucide-react-native/icons/globe';
import Leaf from 'lucide-react-native/icons/leaf';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Users from 'lucide-react-native/icons/users';
import type { ComponentType } from 'react';
import type { Preferences } from '../../domain/preferences';
import { capitalize } from '../../shared/capitalize';
import { ALLERGEN_LABELS, DIET_LABELS, INTOLERANCE_LABELS } from '../../utils/labels';
import { AllergyEditor } from './AllergyEditor';
import { CookingTimeEditor, formatCookingTime } from './CookingTimeEditor';
import { CuisineEditor } from './CuisineEditor';
import { DietEditor } from './DietEditor';
import { formatHouseholdSize, HouseholdEditor } from './HouseholdEditor';

/** In the order of onboarding's steps and of the rows in Settings. */
export const PREFERENCE_TOPIC_NAMES = [
  'household',
  'diets',
  'allergies',
  'cuisines',
  'cookingTime',
] as const;
export type PreferenceTopicName = (typeof PREFERENCE_TOPIC_NAMES)[number];

interface PreferenceTopic {
  title: string;
  /** Onboarding's title. */
  question: string;
  explanation: string;
  icon: LucideIcon;
  Editor: ComponentType;
  summarize: (preferences: Preferences) => string;
}

function joinLabels(labels: readonly string[], emptyLabel: string): string {
  return labels.length === 0 ? emptyLabel : [...new Set(labels)].join(', ');
}

export const PREFERENCE_TOPICS: Record<PreferenceTopicName, PreferenceTopic> = {
  household: {
    title: 'Household',
    question: 'Who’s at the table?',
    explanation: 'Recipes are sized for the number of people you usually cook for.',
    icon: Users,
    Editor: HouseholdEditor,
    summarize: ({ householdSize }) => formatHouseholdSize(householdSize),
  },
  diets: {
    title: 'Diet',
    question: 'How do you eat?',
    explanation: 'Choose any that apply, or none if you eat everything.',
    icon: Leaf,
    Editor: DietEditor,
    summarize: ({ diets }) =>
      joinLabels(
        diets.map(diet => DIET_LABELS[diet]),
        'We eat everything',
      ),
  },
  allergies: {
    title: 'Allergies and dislikes',
    question: 'Anything to avoid?',
    explanation: 'Recipes with these stay hidden. Always check product labels too.',
    icon: ShieldAlert,
    Editor: AllergyEditor,
    summarize: ({ allergens, intolerances, avoidedFoods }) =>
      joinLabels(
        [
          ...allergens.map(allergen => ALLERGEN_LABELS[allergen]),
          ...intolerances.map(intolerance => INTOLERANCE_LABELS[intolerance]),
          ...avoidedFoods.map(capitalize),
        ],
        'None',
      ),
  },
  cuisines: {
    title: 'Cuisines',
    question: 'What do you love?',
    explanation: 'Recipes start with these cuisines. Choose none to see them all.',
    icon: Globe,
    Editor: CuisineEditor,
    summarize: ({ cuisines }) => joinLabels(cuisines, 'All cuisines'),
  },
  cookingTime: {
    title: 'Cooking time',
    question: 'How long to cook?',
    explanation: 'Your usual limit. You can change it for any meal.',
    icon: Clock,
    Editor: CookingTimeEditor,
    summarize: ({ defaultMaxMinutes }) => formatCookingTime(defaultMaxMinutes),
  },
};
