// MainActivity cannot run without Android, so these tests read its source.
import {getKotlinText, kotlinFiles, listMatches} from './android_sources';

it('disables the Recents thumbnail in onCreate from API level 33', () => {
  const [onCreateBody] = listMatches(
    getKotlinText('MainActivity'),
    /fun onCreate\(.*\{\n([^]*?)\n {4}\}/g,
  );

  expect(onCreateBody).toMatch(
    /SDK_INT >= Build\.VERSION_CODES\.TIRAMISU\) \{\s*setRecentsScreenshotEnabled\(false\)/,
  );
});

it("addresses MainActivity only with the launcher's intent, which adds no second instance", () => {
  const addressingLines = kotlinFiles.flatMap(({text}) =>
    listMatches(text, /^(.*MainActivity::class\.java\).*)$/gm),
  );

  expect(addressingLines).toEqual([
    expect.stringContaining('Intent.makeMainActivity('),
  ]);
});

it('opens Brim from a card with openMainActivity', () => {
  expect(getKotlinText('OverlayModule')).toMatch(
    /fun openActivity\(\) \{\n.*\.openMainActivity\(\)/,
  );
});
