import { A, B } from "../../../testing/inputs";
import { strikeOffSections } from "./strike-off-sections";

it("puts a serial of an unusual length first", () => {
  expect(strikeOffSections([A, B, "HX-700A"], "")).toMatchObject([
    { title: "Unlike the others", items: ["HX-700A"] },
    { items: [A, B] },
  ]);
});

it("finds a serial by a part of it, in any case", () => {
  const sections = strikeOffSections([A, B, "HX-700A"], " x-7");

  expect(sections.flatMap(section => section.items)).toEqual(["HX-700A"]);
});
