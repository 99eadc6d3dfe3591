import { fittingScale, readableWidth } from "./wordFit";

const TITLE = { fontSize: 32, minFontSize: 16 };

describe("a fitted text", () => {
  test("keeps its size where it has room", () => {
    expect(fittingScale("Relatórios", { ...TITLE, width: 300 })).toBe(1);
  });

  test("shrinks until its longest word fits", () => {
    expect(fittingScale("Meus relatórios", { ...TITLE, width: 139.2 })).toBeCloseTo(0.75);
  });

  test("shrinks to stay within its lines", () => {
    expect(fittingScale("Run to the sea", { ...TITLE, width: 200, maxLines: 1 })).toBeLessThan(1);
  });

  test("never gets smaller than its least size", () => {
    expect(fittingScale("Relatórios", { ...TITLE, width: 10 })).toBe(0.5);
  });
});

describe("the room that a text asks for", () => {
  test("follows its longest word", () => {
    expect(readableWidth("Seu acompanhamento", 20)).toBe(readableWidth("acompanhamento", 20));
  });

  test("holds several short words", () => {
    expect(readableWidth("Go to the top of it", 20)).toBeGreaterThan(
      readableWidth("Go to the", 20),
    );
  });

  test("is that of an ordinary line for an address", () => {
    expect(readableWidth("riverloop@example.com", 20)).toBe(
      readableWidth("Go to the top of it", 20),
    );
  });
});
