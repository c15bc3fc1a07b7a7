import { createAnalyticsQueue, QUEUE_LIMIT } from "../analytics";

test("a full queue drops its oldest event", () => {
  const analytics = createAnalyticsQueue();
  analytics.setEnabled(true);
  analytics.track("pool_created");
  for (let count = 0; count < QUEUE_LIMIT; count++) analytics.track("wheel_spun");
  expect(analytics.queued()).toEqual(Array(QUEUE_LIMIT).fill("wheel_spun"));
});
