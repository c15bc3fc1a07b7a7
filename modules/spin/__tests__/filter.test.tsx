import { screen } from "@testing-library/react-native";
import { enter, openApp, press, sees, seesNo, tap, the, type, wait } from "@/testing/phone";
import { activity, completion, dataWith, DAY, MONDAY, NOW, pool } from "@/testing/records";

const data = dataWith({
  pools: [pool("Evening"), pool("Study", 1)],
  activities: [
    activity("Guitar", { tags: ["Home"] }),
    activity("Read", { tags: ["home", "quiet"] }),
    activity("Film", { tags: ["HOME"], durationBlocks: 4 }),
    activity("Run", { tags: ["outdoors"] }),
    activity("Call"),
    activity("Maths", { poolIds: ["study"] }),
    activity("Latin", { poolIds: ["study"] }),
    activity("Greek", { poolIds: ["study"], tags: ["home"], archived: true }),
  ],
});

const openFilter = () => press(/^Wheel filter/);

test("the chip filters by typed minutes and any of the chosen tags, names them, and clears in one tap", async () => {
  await openApp(data);
  await press("Wheel filter: Anything");
  expect(screen.getAllByRole("checkbox")).toHaveLength(3);
  await tap("checkbox", "Home");
  await enter("Minutes I have", "40");
  sees("Up to 40 min · Home");
  sees("2 on the wheel · 1 is too long · 2 are without the tag");

  await openFilter();
  await tap("checkbox", "outdoors");
  await tap("radio", "Any");
  await press("Show the wheel");
  sees("Home or outdoors");
  expect(screen.getByLabelText("Evening wheel, 4 activities")).toBeOnTheScreen();

  await press("Clear filter");
  sees("Anything");
  sees("5 on the wheel");
});

test("a chosen tag that a pool lacks does not empty it", async () => {
  await openApp({ ...data, device: { wheelFilter: { day: MONDAY, tags: ["home"] } } });
  await tap("radio", "Study, 2 on the wheel");
  sees("Anything");
  await tap("radio", "Evening, 3 on the wheel");
  await press("Wheel filter: Home");
  await tap("checkbox", "Home");
  await press("Close");
  sees("5 on the wheel");
});

test("the filter outlasts a restart and ends with the day, while the settings stay", async () => {
  const settings = { ...data.settings, wheelWeighting: "equal" };
  const app = await openApp({ ...data, settings }, { now: "2027-01-04T23:59:50Z" });
  await openFilter();
  await tap("checkbox", "Home");
  await type("Minutes I have", "35");
  await press("Close");
  await app.restart();
  sees("Up to 35 min · Home");
  await wait(11_000);
  sees("5 on the wheel");
  sees("Equal odds");
  await press("Wheel filter: Anything");
  await tap("radio", "60 min");
  expect(app.stored().device.wheelFilter).toEqual({ day: "2027-01-05", minutes: 60, tags: [] });
});

test("minutes that will not do are refused, and leave the filter as it was", async () => {
  await openApp(data);
  await openFilter();
  await tap("radio", "30 min");
  await enter("Minutes I have", "2000");
  expect(the("alert")).toHaveTextContent(/whole minutes, from 1 to 1440/);
  await press("Close", "Discard");
  sees("Up to 30 min");
});

test("the time stored by 1.0 holds for one more day", async () => {
  const app = await openApp({ ...data, device: { minutesAvailable: 30 } });
  sees("Up to 30 min");
  expect(app.stored().device).toEqual({ wheelFilter: { day: MONDAY, minutes: 30, tags: [] } });
  await app.restart(NOW + DAY);
  sees("Anything");
});

test("a time shorter than a block is not called hopeless while something fits it", async () => {
  const activities = [
    activity("Run"),
    activity("Tea", { minutes: 10 }),
    activity("Old", { minutes: 1, archived: true }),
  ];
  await openApp(dataWith({ activities }));
  await openFilter();
  await tap("radio", "15 min");
  seesNo(/short/);
  await type("Minutes I have", "5");
  sees(/^The shortest in this pool takes 10 min/);
});

test("a filter that empties the wheel is explained, and is not taken for a finished day", async () => {
  await openApp(dataWith({ completions: [completion("run", NOW)] }));
  await openFilter();
  await tap("radio", "15 min");
  sees(/^The shortest in this pool takes 30 min/);
  await press("Close");
  sees("3 are too long.");
  seesNo("All done for today");
  await press("Clear filter");
  sees("3 on the wheel");
});
