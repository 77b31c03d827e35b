package geo

var cambodiaBounds = Bounds{South: 9.9, West: 102.3, North: 14.7, East: 107.7}

// IsInCambodia reports whether the point lies in the country's bounding box.
func (p Point) IsInCambodia() bool {
	return p.Lat >= cambodiaBounds.South && p.Lat <= cambodiaBounds.North && p.Lng >= cambodiaBounds.West && p.Lng <= cambodiaBounds.East
}
