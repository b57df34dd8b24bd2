import type {Holding} from '../../domain/portfolio';

export interface HoldingProps {
  holding: Holding;
}

export interface EditableHoldingProps extends HoldingProps {
  isReadOnly: boolean;
}
