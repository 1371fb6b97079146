import {getActionType} from './action_types';

/** Returns the screen that lists target, a gesture or a panel slot. */
export function getTargetScreen(target) {
  return target.gesture ? 'Gestures' : 'Panel';
}

/**
 * Returns the routes above Home that end in the chooser for action. Back from
 * there offers every other action.
 */
export function getReassignRoutes(target, action) {
  return [
    {name: getTargetScreen(target)},
    {name: 'ActionPicker', params: {target}},
    {name: getActionType(action).chooser, params: {target}},
  ];
}
