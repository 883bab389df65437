import { FilterChips, SearchInput } from '../common';

interface OrderSearchFilterProps<Status> {
  searchLabel?: string;
  searchText: string;
  onChangeSearchText(text: string): void;
  statusOptions: { value: Status; label: string; count?: number }[];
  status: Status;
  onChangeStatus(status: Status): void;
}

/** A search covers every status, so it hides the status chips. */
export function OrderSearchFilter<Status>({
  searchLabel = 'Search by order number',
  searchText,
  onChangeSearchText,
  statusOptions,
  status,
  onChangeStatus,
}: OrderSearchFilterProps<Status>) {
  return (
    <>
      <SearchInput
        label={searchLabel}
        value={searchText}
        onChangeText={onChangeSearchText}
      />
      {searchText.trim() === '' && (
        <FilterChips
          options={statusOptions}
          value={status}
          onChange={onChangeStatus}
        />
      )}
    </>
  );
}
