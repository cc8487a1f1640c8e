import { MRZ_LINE_LENGTH } from '../card/mrz';
import type { Mark, Point } from './marks';

/** Where a character is, and the step from it to the next. */
export interface Place extends Point {
  step: Point;
}

/** A card has a few hundred. More is noise, whose search would take long. */
const MOST_MARKS = 2000;
const MOST_NEIGHBOURS = 8;

const distance = (from: Point, to: Point): number => Math.hypot(to.x - from.x, to.y - from.y);

function meanStep(run: Point[]): Point {
  const [first, last] = [run[0], run.at(-1)] as [Point, Point];
  return { x: (last.x - first.x) / (run.length - 1), y: (last.y - first.y) / (run.length - 1) };
}

function follow(marks: Mark[], first: Mark, second: Mark): Place[] {
  const run = [first];
  let last: Mark | undefined = second;
  while (last && run.length <= MRZ_LINE_LENGTH) {
    run.push(last);
    const step = meanStep(run.slice(-5));
    const expected: Point = { x: last.x + step.x, y: last.y + step.y };
    const reach = 0.35 * Math.hypot(step.x, step.y);
    last = marks.find(
      ({ x, y }) => Math.abs(x - expected.x) < reach && Math.abs(y - expected.y) < reach,
    );
  }
  return run.map(({ x, y }, at) => ({
    x,
    y,
    step: meanStep(run.slice(Math.max(0, at - 6), at + 7)),
  }));
}

function startsBelow([upper]: Place[], [lower]: Place[]): boolean {
  if (!upper || !lower) return false;
  const { x, y, step } = upper;
  const pitch = Math.hypot(step.x, step.y);
  return (
    distance({ x: x - 1.7 * step.y, y: y + 1.7 * step.x }, lower) < 0.8 * pitch &&
    distance(step, lower.step) < 0.2 * pitch
  );
}

/**
 * Nothing else on a card is three rows of thirty evenly spaced marks, however it is turned or
 * tilted. A zone is found twice, once from each end.
 */
export function findZones(marks: Mark[]): Place[][][] {
  if (marks.length > MOST_MARKS) return [];
  const lines = marks
    .flatMap((first) =>
      marks
        .filter((second) => second !== first && distance(first, second) < 1.6 * first.size)
        .slice(0, MOST_NEIGHBOURS)
        .map((second) => follow(marks, first, second)),
    )
    .filter((line) => line.length === MRZ_LINE_LENGTH);
  return lines.flatMap((first) => {
    const second = lines.find((line) => startsBelow(first, line));
    const third = second && lines.find((line) => startsBelow(second, line));
    return third ? [[first, second, third]] : [];
  });
}
