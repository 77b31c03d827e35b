package merchant

// The limits of a profile, whether an owner, an editor or an import writes it. Lengths are in code points.
const (
	MaxNameLength    = 200
	MaxAddressLength = 300
	MaxIntroLength   = 2000
	MaxScopeLength   = 500
	MaxPhoneCount    = 10
)
