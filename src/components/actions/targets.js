import {getActionType} from './action_types';

/** Returns the screen that lists target, a gesture or a panel slot. */
export function getTargetScreen(target) {
  return target.gesture ? 'Gestures' : 'Panel';
}

/** Returns the routes above Home that end in the chooser for action's subject. */
export function getReassignRoutes(target, action) {
  return [
    {name: getTargetScreen(target)},
    {name: getActionType(action).chooser, params: {target}},
  ];
}
