import {Text} from 'react-native';
import {useTheme} from '../../theme/theme_context';
import {Touchable} from '../controls/touchable';
import {Sheet} from './sheet';

function Option({option: {label, icon: Icon, isDestructive}, onPress}) {
  const {colors, tw} = useTheme();
  const color = isDestructive ? colors.error : colors.text;
  return (
    <Touchable
      onPress={onPress}
      style={tw`min-h-14 flex-row items-center gap-4 px-6 py-2`}>
      <Icon size={22} color={color} />
      <Text style={[tw`flex-1 text-row font-medium`, {color}]}>{label}</Text>
    </Touchable>
  );
}

/** A Sheet of children and options, an array of {label, icon, isDestructive, onSelect}. */
export function OptionsSheet({options, children, ...props}) {
  const renderContent = closeAndRun => (
    <>
      {children}
      {options.map(option => (
        <Option
          key={option.label}
          option={option}
          onPress={() => closeAndRun(option.onSelect)}
        />
      ))}
    </>
  );
  return <Sheet renderContent={renderContent} {...props} />;
}
