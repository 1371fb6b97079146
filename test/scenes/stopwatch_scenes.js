import {pressControls, updatePhone, withSampleData} from './steps';

const buildStopwatch = fields => ({
  state: 'running',
  startedAt: Date.now(),
  accumulatedMs: 252480,
  laps: [70140, 142550, 211750],
  ...fields,
});

const openStopwatch = pressControls('Stopwatch');

async function openStopwatchCard(phone) {
  await phone.pressHome();
  await phone.capsule.click();
}

export const STOPWATCH_SCENES = {
  stopwatch_idle: {steps: [openStopwatch]},
  stopwatch_permission_missing: {
    options: {canDrawOverlays: false},
    steps: [openStopwatch],
  },
  stopwatch_hidden_in_landscape: {
    options: {rotation: 90, collections: {settings: {hidesInLandscape: true}}},
    steps: [openStopwatch],
  },
  stopwatch_unwritten: {
    steps: [
      openStopwatch,
      updatePhone({failsStorageWrites: true}),
      pressControls('Start', 'Lap'),
    ],
  },
  stopwatch_running: {
    isMain: true,
    options: {collections: {stopwatch: buildStopwatch()}},
    steps: [openStopwatch],
  },
  stopwatch_paused: {
    options: {
      collections: {
        stopwatch: buildStopwatch({state: 'paused', accumulatedMs: 364252480}),
      },
    },
    steps: [openStopwatch],
  },
  card_stopwatch: {
    isMain: true,
    options: withSampleData({stopwatch: buildStopwatch()}),
    steps: [openStopwatchCard],
  },
  card_stopwatch_paused: {
    options: withSampleData({
      stopwatch: buildStopwatch({state: 'paused', minimized: true, laps: []}),
    }),
    steps: [openStopwatchCard],
  },
  capsule_paused: {
    options: withSampleData({
      stopwatch: buildStopwatch({state: 'paused', minimized: true}),
    }),
    steps: [phone => phone.pressHome(), phone => phone.capsule.waitFor()],
  },
};
