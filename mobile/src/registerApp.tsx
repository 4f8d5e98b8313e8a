import { registerRootComponent } from 'expo';
import { App, type AppProps } from './App';

export const registerApp = (props: AppProps) => registerRootComponent(() => <App {...props} />);
