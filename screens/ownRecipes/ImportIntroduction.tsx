import { EmptyState } from '../../components/EmptyState';

export function ImportIntroduction() {
  return (
    <EmptyState
      artwork="open-book"
      accents={['tomato', 'herb', 'lemon', 'garlic']}
      title="Just the recipe"
      message="We pick out the ingredients and steps, and match them to what you have."
    />
  );
}
