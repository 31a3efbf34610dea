import { msg } from '@lingui/core/macro';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Hammer from 'lucide-react-native/icons/hammer';
import House from 'lucide-react-native/icons/house';
import Store from 'lucide-react-native/icons/store';
import Users from 'lucide-react-native/icons/users';

/** The `tab` context lets a translation be short enough for a fifth of a phone's width. */
export const TABS = [
  { routeName: 'index', icon: House, label: msg({ message: 'Home', context: 'tab' }) },
  {
    routeName: 'customers',
    icon: Users,
    requiresPremium: true,
    label: msg({ message: 'Customers', context: 'tab' }),
  },
  {
    routeName: 'reports',
    icon: ChartColumn,
    requiresPremium: true,
    label: msg({ message: 'Reports', context: 'tab' }),
  },
  { routeName: 'services', icon: Hammer, label: msg({ message: 'Services', context: 'tab' }) },
  { routeName: 'business', icon: Store, label: msg({ message: 'Business', context: 'tab' }) },
];
