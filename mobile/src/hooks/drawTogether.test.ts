import { notifyManager, QueryClient, QueryObserver } from "@tanstack/react-query";
import { drawAnswersTogether } from "./drawTogether";

/** When each of some reads is drawn, if they end at these times. One that `isSame` has nothing new to draw. */
async function timesDrawn(...reads) {
  jest.useFakeTimers({ now: 0 });
  const client = new QueryClient();
  const stop = drawAnswersTogether(client);
  const drawn = [];
  reads.forEach(({ endsAt, isSame }, i) =>
    new QueryObserver(client, {
      queryKey: [i],
      queryFn: () => new Promise((resolve) => setTimeout(resolve, endsAt, isSame ? "old" : "new")),
      initialData: "old",
      notifyOnChangeProps: ["data"],
    }).subscribe(notifyManager.batchCalls(() => drawn.push(Date.now()))),
  );
  await jest.advanceTimersByTimeAsync(200);
  stop();
  client.clear();
  return drawn;
}

test("answers that keep coming are drawn at once, with the last", async () => {
  const drawn = await timesDrawn({ endsAt: 10 }, { endsAt: 20 }, { endsAt: 30 }, { endsAt: 40 });
  expect(drawn).toEqual([41, 41, 41, 41]);
});

test("an answer does not wait on after the last read has ended with nothing new", async () => {
  expect(await timesDrawn({ endsAt: 10 }, { endsAt: 13, isSame: true })).toEqual([14]);
});

test("a long read holds the others back only for a moment", async () => {
  expect(await timesDrawn({ endsAt: 10 }, { endsAt: 100 })).toEqual([23, 101]);
});
