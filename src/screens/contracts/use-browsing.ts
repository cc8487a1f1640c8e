import type { ContractFilter } from '@giaplai/core/contracts/endpoints';
import { tabOf, type ContractSummary, type Tab } from '@giaplai/core/contracts/summary';
import { tidyLine } from '@giaplai/core/fields';
import { useEffect, useState } from 'react';
import { useSession } from '@/contexts/SessionContext';
import { useContractOverview, useContractSearch, type Overview } from '@/store/contracts-list';
import type { Paged } from '@/store/paging';
import type { Filters } from './filters';

const TYPING_PAUSE_MS = 250;
const LONGEST_SEARCH = 200;

export interface Browsing {
  /** What a search found. */
  found: Paged<ContractSummary>;
  /** What the list in view was asked for. */
  query: ContractFilter;
  overview: Overview | undefined;
  /** Whether it is still unknown which tab to open. */
  isOpening: boolean;
  refetchOverview(): unknown;
  /** Undefined where the list spans all tabs: in a search, and for a court reviewer. */
  tab: Tab | undefined;
  text: string;
  filters: Filters;
  isSearch: boolean;
  setTab(tab: Tab): void;
  setText(text: string): void;
  setFilters(filters: Filters): void;
}

/** Where something awaits this user, or else where the latest change was. */
function openingTab({ awaitingMe: [awaited], latest }: Overview): Tab | undefined {
  const contract = awaited ?? latest;
  return contract ? tabOf(contract) : undefined;
}

export function useBrowsing(): Browsing {
  const hasTabs = useSession().user.role !== 'court';
  const { data: overview, isLoading, refetch } = useContractOverview();
  const [chosenTab, setTab] = useState<Tab>();
  const [text, setText] = useState('');
  const [search, setSearch] = useState<string>();
  const [filters, setFilters] = useState<Filters>({});

  const suggested = overview && openingTab(overview);
  if (!chosenTab && suggested) setTab(suggested);

  useEffect(() => {
    const words = tidyLine(text).slice(0, LONGEST_SEARCH) || undefined;
    const pause = setTimeout(() => setSearch(words), words ? TYPING_PAUSE_MS : 0);
    return () => clearTimeout(pause);
  }, [text]);

  const isSearch = !!search || Object.values(filters).some(Boolean);
  const tab = hasTabs && !isSearch ? (chosenTab ?? 'drafts') : undefined;
  const query = { tab, search, ...filters };
  return {
    found: useContractSearch(isSearch ? query : null),
    query,
    overview,
    isOpening: isLoading,
    refetchOverview: refetch,
    tab,
    text,
    filters,
    isSearch,
    setTab,
    setText,
    setFilters,
  };
}
