import { equalBytes } from '@noble/curves/utils.js';
import { z } from 'zod';
import { ifReadable } from '../certificates/der';
import type { Finding } from '../verification/findings';
import { packageLimits, type Member, type Members } from './layout';

/** Hands out a package's files, and keeps what was wrong with them and which were never asked for. */
export class PackageReader {
  private readonly members: Members;
  private readonly asked = new Set<string>();
  private readonly faults = new Map<string, Finding['code']>();

  constructor(members: Members) {
    this.members = members;
  }

  /** One finding is enough for each file. */
  note(path: string, code: Finding['code']): void {
    if (!this.faults.has(path)) this.faults.set(path, code);
  }

  bytes(path: string): Uint8Array | undefined {
    this.asked.add(path);
    if (!this.members.has(path)) this.note(path, 'file_missing');
    return this.members.get(path);
  }

  parsed<Value>(path: string, parse: (bytes: Uint8Array) => Value): Value | null {
    const bytes = this.bytes(path);
    const value =
      bytes && bytes.length <= packageLimits.jsonBytes ? ifReadable(() => parse(bytes)) : null;
    if (value === null) this.note(path, 'file_differs');
    return value;
  }

  json<Value>(path: string, schema: z.ZodType<Value>): Value | null {
    return this.parsed(path, (bytes) => {
      const value: unknown = JSON.parse(new TextDecoder().decode(bytes));
      // `validate` stops at the first fault. `parse` would describe each of a million.
      return z.validate(schema, value) ? schema.parse(value) : null;
    });
  }

  expect(wanted: Member[]): void {
    for (const [path, bytes] of wanted) {
      const found = this.bytes(path);
      if (found && !equalBytes(found, bytes)) this.note(path, 'file_differs');
    }
  }

  noteUnasked(): void {
    for (const path of this.members.keys())
      if (!this.asked.has(path)) this.note(path, 'file_unexpected');
  }

  get findings(): Finding[] {
    return [...this.faults].map(([about, code]) => ({ code, about }));
  }
}
