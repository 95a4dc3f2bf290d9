import { checkProperty, recipeArbitrary } from './arbitraries';

it('conserves volume', () => {
  checkProperty(recipeArbitrary, ({ input, base, additive }) => {
    expect(base.volumeMl.add(additive.volumeMl)).toEqual(input.volumeMl);
  });
});

it('conserves glucose, to within the 0.05 mL rounding of the additive', () => {
  checkProperty(recipeArbitrary, ({ input, base, additive }) => {
    const targetG = input.targetPct.mul(input.volumeMl).div(100);
    const mixedG = input.basePct
      .mul(base.volumeMl)
      .add(input.additivePct.mul(additive.volumeMl))
      .div(100);
    const toleranceG = input.additivePct.sub(input.basePct).abs().mul('0.05').div(100);

    expect(mixedG.sub(targetG).abs().valueOf()).toBeLessThanOrEqual(toleranceG.valueOf());
  });
});

it('gives each part a positive volume with at most one decimal', () => {
  checkProperty(recipeArbitrary, ({ base, additive }) => {
    for (const { volumeMl } of [base, additive]) {
      expect(volumeMl.toString()).toMatch(/^(0\.[1-9]|[1-9]\d*(\.\d)?)$/);
    }
  });
});
