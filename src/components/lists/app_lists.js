import Circle from 'lucide-react-native/icons/circle';
import {observer} from 'mobx-react-lite';
import {memo, useState} from 'react';
import {Text, View} from 'react-native';
import {Row} from '../cells/row';
import {Button} from '../controls/button';
import {AppIcon} from '../icons/app_icon';
import {useContentPadding} from '../layout/screen';
import {useStore} from '../store_context';
import {useTheme} from '../../theme/theme_context';
import {formatCount} from '../../utils/format';
import {ChooserList} from './chooser_list';

const getPackageName = app => app.packageName;

const getActionFields = ({packageName, label}) => ({
  type: 'launch_app',
  packageName,
  appLabel: label,
});

const AppRow = memo(function AppRow({
  app,
  isCheckbox = false,
  isSelected,
  isInPanel = false,
  onSelect,
}) {
  const {colors, tw} = useTheme();
  const details = [
    app.hasSharedLabel && app.packageName,
    isInPanel && 'Already in the panel',
  ];
  return (
    <Row
      role={isCheckbox ? 'checkbox' : 'radio'}
      aria-checked={isSelected}
      isSelected={isSelected}
      isRepeatable={isCheckbox}
      leading={<AppIcon packageName={app.packageName} size={40} />}
      title={app.label}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={
        isCheckbox && !isSelected && <Circle size={22} color={colors.outline} />
      }
      onPress={() => onSelect(app)}
      style={tw`min-h-16`}
    />
  );
});

function AppList({renderRow}) {
  const {apps} = useStore();
  return (
    <ChooserList
      label="Search apps"
      store={apps}
      searchItems={apps.searchApps}
      keyExtractor={getPackageName}
      renderRow={renderRow}
    />
  );
}

/** Calls onChoose with the action fields of the app that is tapped. */
export function SingleAppList({currentAction, onChoose}) {
  const chooseApp = app => onChoose(getActionFields(app));
  return (
    <AppList
      renderRow={app => (
        <AppRow
          app={app}
          isSelected={app.packageName === currentAction?.packageName}
          onSelect={chooseApp}
        />
      )}
    />
  );
}

function SelectionBar({selectedCount, freeSlotCount, onAdd}) {
  const {tw} = useTheme();
  const contentPadding = useContentPadding();
  const remainingCount = freeSlotCount - selectedCount;
  return (
    <View
      style={[
        tw`flex-row items-center gap-3 border-t border-border pt-2.5`,
        contentPadding,
      ]}>
      <Text aria-live="polite" style={tw`flex-1 text-body text-textMuted`}>
        {remainingCount > 0
          ? `${formatCount(remainingCount, 'slot')} left`
          : 'No slots left'}
      </Text>
      <Button
        label={
          selectedCount > 0 ? `Add ${formatCount(selectedCount, 'app')}` : 'Add'
        }
        isDisabled={selectedCount === 0}
        onPress={onAdd}
        style={tw`min-w-28 shrink`}
      />
    </View>
  );
}

/** Calls onAdd with the action fields of each ticked app, in the order of ticking. */
export const MultipleAppList = observer(function MultipleAppList({
  hasBar,
  onAdd,
}) {
  const {apps, shortcuts, toasts} = useStore();
  const [tickedPackages, setTickedPackages] = useState([]);
  const {freeSlotCount, slots} = shortcuts;
  const selectedApps = apps.findApps(tickedPackages);
  const panelPackages = slots.map(slot => slot.action.packageName);

  function toggleApp({packageName}) {
    if (tickedPackages.includes(packageName)) {
      setTickedPackages(tickedPackages.filter(name => name !== packageName));
    } else if (selectedApps.length < freeSlotCount) {
      setTickedPackages([...tickedPackages, packageName]);
    } else {
      toasts.showInfo('No slots left. Untick an app to choose this one.');
    }
  }

  return (
    <>
      <AppList
        renderRow={app => (
          <AppRow
            app={app}
            isCheckbox
            isSelected={tickedPackages.includes(app.packageName)}
            isInPanel={panelPackages.includes(app.packageName)}
            onSelect={toggleApp}
          />
        )}
      />
      {hasBar && (
        <SelectionBar
          selectedCount={selectedApps.length}
          freeSlotCount={freeSlotCount}
          onAdd={() => onAdd(selectedApps.map(getActionFields))}
        />
      )}
    </>
  );
});
