import {useState, type ReactNode} from 'react';
import {useServices} from '../../../services/ServicesContext';
import {Icon, type IconName} from '../../../ui/Icon';
import {ListRow} from '../../../ui/ListRow';
import {Notice} from '../../../ui/Notice';

interface Props {
  icon: IconName;
  title: string;
  subtitle?: string;
  url: string;
}

/** A row that leads out of the app. */
export function OutsideLinkRow({url, ...row}: Props): ReactNode {
  const {shell} = useServices();
  const [hasFailed, setHasFailed] = useState(false);

  const handlePress = (): void => {
    setHasFailed(false);
    shell.openUrl(url).catch(() => setHasFailed(true));
  };

  return (
    <>
      <ListRow
        {...row}
        trailing={<Icon name="open-in-new" size={20} tone="secondary" />}
        onPress={handlePress}
      />
      {hasFailed && <Notice message={`This phone couldn’t open ${url}`} />}
    </>
  );
}
