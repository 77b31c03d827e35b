package geo_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"jianlin/server/internal/platform/geo"
)

func TestParsePointReadsLatitudeFirst(t *testing.T) {
	t.Parallel()

	point, err := geo.ParsePoint(new("11.5564, 104.9282"))

	require.NoError(t, err)
	assert.Equal(t, &geo.Point{Lat: 11.5564, Lng: 104.9282}, point)
}

func TestInvalidPointIsRefusedWithoutRepeatingIt(t *testing.T) {
	t.Parallel()
	for _, header := range []string{"11.5564", "99,11.5564", "11.5564,181", "11.5564,NaN"} {
		_, err := geo.ParsePoint(&header)

		require.Error(t, err, header)
		assert.NotContains(t, err.Error(), "11.5564")
	}
}

func TestInvertedBoundsAreRefused(t *testing.T) {
	t.Parallel()
	for _, parameter := range []string{"12,104,11,105", "11,105,12,104"} {
		_, err := geo.ParseBounds(&parameter)

		assert.ErrorContains(t, err, "bounds must be", parameter)
	}
}
