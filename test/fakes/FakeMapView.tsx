export const FakeMapView = null;
