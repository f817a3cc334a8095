import type {Property} from '../../analysis/format/properties';
import {RowGroup} from '../../components/forms/RowGroup';
import {PropertyRow} from '../../components/PropertyRow';

interface PropertyTableProps {
  title?: string;
  properties: Property[];
}

export const PropertyTable = ({title, properties}: PropertyTableProps) => (
  <RowGroup title={title}>
    {properties.map(property => (
      <PropertyRow key={property.label} {...property} />
    ))}
  </RowGroup>
);
