import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PropertySearchField} from '../../components/fields/PropertySearchField';
import {SelectField} from '../../components/fields/SelectField';
import {Columns} from '../../components/layout/Columns';
import {PillTabs, type Option} from '../../components/PillTabs';
import {PROPERTY_SORTS, type PropertyQuery} from '../../domain/propertySearch';

interface PropertyQueryControlsProps {
  query: PropertyQuery;
  onChange(query: PropertyQuery): void;
}

export function PropertyQueryControls({query, onChange}: PropertyQueryControlsProps): ReactElement {
  const {t} = useTranslation();
  const ownershipOptions: Option<PropertyQuery['ownership']>[] = [
    {value: 'all', label: t('property.list.all')},
    {value: 'personal', label: t('common.ownership.personal')},
    {value: 'company', label: t('common.ownership.company')},
  ];
  return (
    <>
      <Columns minColumnWidth={160}>
        <PropertySearchField
          value={query.searchText}
          onChangeText={searchText => onChange({...query, searchText})}
        />
        <SelectField
          label={t('property.list.sortBy')}
          fillColor="surface"
          options={PROPERTY_SORTS.map(sort => ({
            value: sort,
            label: t(`property.list.sorts.${sort}`),
          }))}
          value={query.sort}
          onChange={sort => onChange({...query, sort})}
        />
      </Columns>
      <PillTabs
        label={t('property.list.ownership')}
        pillColor="surface"
        options={ownershipOptions}
        value={query.ownership}
        onChange={ownership => onChange({...query, ownership})}
      />
    </>
  );
}
