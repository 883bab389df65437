import { FilterChips } from './FilterChips';
import { SearchInput } from './SearchInput';

interface SearchableStatusFilterProps<Status> {
  searchLabel: string;
  searchText: string;
  onChangeSearchText(text: string): void;
  statusOptions: { value: Status; label: string; count?: number }[];
  status: Status;
  onChangeStatus(status: Status): void;
}

/** A search covers every status, so it hides the status chips. */
export function SearchableStatusFilter<Status>({
  searchLabel,
  searchText,
  onChangeSearchText,
  statusOptions,
  status,
  onChangeStatus,
}: SearchableStatusFilterProps<Status>) {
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
