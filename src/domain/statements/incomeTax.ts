import type { IncomeTaxGroup, StatementEntry } from '../../services/api/generated';
import { sumEntries } from './payments';

const GROUP_ORDER: IncomeTaxGroup[] = ['taxable', 'withheld', 'exempt', 'thirteenth'];

export interface IncomeTaxSection {
  group: IncomeTaxGroup;
  entries: StatementEntry[];
  total: string;
}

/** All four groups, since a tax return asks for the empty ones too. They have no grand total. */
export function groupIncomeTaxEntries(entries: StatementEntry[]): IncomeTaxSection[] {
  return GROUP_ORDER.map((group) => {
    const groupEntries = entries.filter(
      ({ meta }) => meta.kind === 'income_tax' && meta.group === group,
    );
    return { group, entries: groupEntries, total: sumEntries(groupEntries) };
  });
}
