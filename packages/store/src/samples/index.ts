import { ENTITIES, type Book } from "@daybook/core";
import { createBook, listBooks, type NewBook } from "../books/books";
import { dropBook } from "../writing/put";
import type { Writer } from "../writing/writer";
import { Diary } from "./diary";
import { bakeryPlans, householdPlans } from "./plans";
import { bakeryYear, householdYear, noodleStallYear } from "./stories";

/** Sample books hold nothing of the user's, so they go without a trace. */
export async function removeSamples(writer: Writer): Promise<void> {
  for (const book of await listBooks(writer.db)) if (book.sample) await dropBook(writer.db, book.id);
}

async function addSample(
  writer: Writer,
  draft: NewBook,
  ...stories: ((diary: Diary) => void)[]
): Promise<Book> {
  const diary = new Diary(await createBook(writer, { ...draft, sample: true }), writer.today);
  for (const story of stories) story(diary);
  for (const entity of ENTITIES) await writer.saveAll(entity, diary.drafts[entity] ?? []);
  return diary.book;
}

/** Adds two businesses and a household, each with a year of history. Returns the one to look at first. */
export async function addSamples(writer: Writer, currency: string): Promise<Book> {
  await removeSamples(writer);
  const profile = {
    address: "12 Mill Lane\nEastport",
    phone: "+1 202 555 0100",
    email: "hello@cornerbakery.example",
    paymentInstructions: "Pay at the counter, or by bank transfer with your name as the reference.",
    paymentLink: "https://cornerbakery.example/pay",
    termsDays: 14,
  };
  const bakery = await addSample(
    writer,
    { kind: "business", name: "Corner Bakery", currency, ...profile },
    bakeryYear,
    bakeryPlans,
  );
  await addSample(
    writer,
    { kind: "business", name: "Night Market Noodles", currency: currency === "THB" ? "MYR" : "THB" },
    noodleStallYear,
  );
  await addSample(writer, { kind: "personal", name: "Household", currency }, householdYear, householdPlans);
  return bakery;
}
