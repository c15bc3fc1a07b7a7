import { iconFor } from "../appearance";

test.each([
  ["guitar practice", "🎸"],
  ["Running", "👟"],
  ["Baking", "🍞"],
  ["Water the plants", "🪴"],
  ["Walk the dog", "🐕"],
  ["10 push-ups", "💪"],
  ["Book the dentist", "🪥"],
  ["Run the dishwasher", "🍽️"],
  ["Book flights", "✈️"],
  ["Book MOT", "⭐"],
  ["Run errands", "🛒"],
  ["Run a bath", "🛁"],
  ["Water the lawn", "🌻"],
  ["Brush the cat", "🐈"],
  ["Pull the weeds", "🌻"],
  ["Pull ups", "💪"],
  ["Book club", "📖"],
  ["Run 5k", "👟"],
  ["Run in the park", "👟"],
  ["Run a mile", "👟"],
  ["Zorbing", "⭐"],
])("%s gets the icon %s", (name, icon) => {
  expect(iconFor(name)).toBe(icon);
});
