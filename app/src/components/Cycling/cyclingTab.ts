export interface CyclingTabProps {
    isMapShown: boolean;
    onShowMap: () => void;
}
