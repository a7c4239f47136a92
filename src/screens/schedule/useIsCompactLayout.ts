export { useIsCompactLayout } from '../../ui/useIsCompactLayout';
