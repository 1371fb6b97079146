export {NotFoundCard as AppNotFoundCard} from './NotFoundCard';
