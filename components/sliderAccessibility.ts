import type { ViewProps } from 'react-native';
import type { StepDirection } from '../model/valueRange';

interface SliderDescription {
  label: string;
  min?: number;
  max: number;
  value: number;
  valueText: string;
  disabled?: boolean;
  onStep: (direction: StepDirection) => void;
}

const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Returns the props that make a view one slider that a screen reader can adjust. */
export function createSliderProps({
  label,
  min = 0,
  max,
  value,
  valueText,
  disabled = false,
  onStep,
}: SliderDescription): ViewProps {
  return {
    accessible: true,
    // role: 'slider' does not set the trait that VoiceOver needs to adjust the view.
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-disabled': disabled,
    // The native accessibility value holds integers only, so it is given as a percentage.
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round((100 * (value - min)) / (max - min)),
    'aria-valuetext': valueText,
    accessibilityActions: STEP_ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) => {
      if (!disabled) {
        onStep(nativeEvent.actionName === 'increment' ? 1 : -1);
      }
    },
  };
}
