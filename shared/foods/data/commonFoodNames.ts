/** Foods that most households buy. Name suggestions list them first. */
export const commonFoodNames: ReadonlySet<string> = new Set(
  [
    'milk, eggs, butter, cheese, cheddar, mozzarella, parmesan, feta, yogurt, greek yogurt, cream',
    'sour cream, cream cheese, oat milk, bread, tortillas, bagels, rice, pasta, spaghetti, noodles',
    'oats, flour, sugar, cereal, onions, garlic, potatoes, sweet potatoes, carrots, tomatoes',
    'cucumber, bell peppers, broccoli, cauliflower, cabbage, spinach, lettuce, mushrooms, zucchini',
    'celery, spring onions, green beans, peas, corn, kale, ginger, avocados, apples, bananas',
    'oranges, lemons, limes, grapes, strawberries, blueberries, raspberries, pears, basil, parsley',
    'cilantro, chicken, chicken breasts, chicken thighs, ground beef, bacon, ham, sausages, steak',
    'salmon, shrimp, canned tuna, tofu, canned tomatoes, chickpeas, black beans, lentils, stock',
    'coconut milk, olive oil, salt, black pepper, soy sauce, ketchup, mayonnaise, mustard, honey',
    'peanut butter, jam, coffee, tea, orange juice, chocolate, ice cream, hummus, pizza',
  ]
    .join(', ')
    .split(', '),
);
