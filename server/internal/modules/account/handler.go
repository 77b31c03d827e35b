package account

import (
	"context"

	"jianlin/server/api"
	"jianlin/server/internal/platform/identity"
)

// Handler implements the sign-in and account operations of the API.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler that calls service.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// GetSignInOptions implements GET /auth/options.
func (h *Handler) GetSignInOptions(context.Context, api.GetSignInOptionsRequestObject) (api.GetSignInOptionsResponseObject, error) {
	return api.GetSignInOptions200JSONResponse{SmsRegions: h.service.ListSMSRegions()}, nil
}

// SendSmsCode implements POST /auth/sms-codes.
func (h *Handler) SendSmsCode(ctx context.Context, request api.SendSmsCodeRequestObject) (api.SendSmsCodeResponseObject, error) {
	if err := h.service.SendSMSCode(ctx, request.Body.Phone); err != nil {
		return nil, err
	}
	return api.SendSmsCode200JSONResponse{ResendAfterSeconds: int(codeResendLimit.Window.Seconds())}, nil
}

// SignInWithPhone implements POST /auth/phone-sessions.
func (h *Handler) SignInWithPhone(ctx context.Context, request api.SignInWithPhoneRequestObject) (api.SignInWithPhoneResponseObject, error) {
	session, err := h.service.signInWithPhone(ctx, *request.Body)
	if err != nil {
		return nil, err
	}
	account, err := h.buildAccount(ctx, session.User)
	return api.SignInWithPhone200JSONResponse{Token: session.Token, Account: account}, err
}

// SignInWithEmail implements POST /auth/email-sessions.
func (h *Handler) SignInWithEmail(ctx context.Context, request api.SignInWithEmailRequestObject) (api.SignInWithEmailResponseObject, error) {
	user, err := h.service.AuthenticateEmail(ctx, request.Body.Email, request.Body.Password)
	if err != nil {
		return nil, err
	}
	session, err := h.service.CreateSession(ctx, user, request.Body.Device)
	if err != nil {
		return nil, err
	}
	account, err := h.buildAccount(ctx, user)
	return api.SignInWithEmail200JSONResponse{Token: session.Token, Account: account}, err
}

// SignUpWithEmail implements POST /auth/sign-ups.
func (h *Handler) SignUpWithEmail(ctx context.Context, request api.SignUpWithEmailRequestObject) (api.SignUpWithEmailResponseObject, error) {
	return api.SignUpWithEmail204Response{}, h.service.signUpWithEmail(ctx, *request.Body)
}

// RequestPasswordReset implements POST /auth/password-resets.
func (h *Handler) RequestPasswordReset(ctx context.Context, request api.RequestPasswordResetRequestObject) (api.RequestPasswordResetResponseObject, error) {
	return api.RequestPasswordReset204Response{}, h.service.requestPasswordReset(ctx, request.Body.Email)
}

// GetAccount implements GET /me/account.
func (h *Handler) GetAccount(ctx context.Context, _ api.GetAccountRequestObject) (api.GetAccountResponseObject, error) {
	user, err := h.service.getCurrentUser(ctx)
	if err != nil {
		return nil, err
	}
	account, err := h.buildAccount(ctx, user)
	return api.GetAccount200JSONResponse(account), err
}

// SignOut implements DELETE /me/session.
func (h *Handler) SignOut(ctx context.Context, _ api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	return api.SignOut204Response{}, h.service.revokeDevice(ctx, identity.MustGetUser(ctx).DeviceID)
}

// Reauthenticate implements POST /me/reauthentication.
func (h *Handler) Reauthenticate(ctx context.Context, request api.ReauthenticateRequestObject) (api.ReauthenticateResponseObject, error) {
	return api.Reauthenticate204Response{}, h.service.reauthenticate(ctx, *request.Body)
}

// BindPhone implements PUT /me/phone.
func (h *Handler) BindPhone(ctx context.Context, request api.BindPhoneRequestObject) (api.BindPhoneResponseObject, error) {
	return api.BindPhone204Response{}, h.service.bindPhone(ctx, *request.Body)
}

// RequestEmailBinding implements POST /me/email-bindings.
func (h *Handler) RequestEmailBinding(ctx context.Context, request api.RequestEmailBindingRequestObject) (api.RequestEmailBindingResponseObject, error) {
	return api.RequestEmailBinding204Response{}, h.service.requestEmailBinding(ctx, *request.Body)
}

// ChangePassword implements PUT /me/password.
func (h *Handler) ChangePassword(ctx context.Context, request api.ChangePasswordRequestObject) (api.ChangePasswordResponseObject, error) {
	return api.ChangePassword204Response{}, h.service.changePassword(ctx, request.Body.Password)
}

// ListDevices implements GET /me/devices.
func (h *Handler) ListDevices(ctx context.Context, _ api.ListDevicesRequestObject) (api.ListDevicesResponseObject, error) {
	devices, err := h.service.listDevices(ctx)
	if err != nil {
		return nil, err
	}
	items := api.MapItems(devices, func(device Device) api.Device {
		return api.Device{
			ID:         device.ID,
			Name:       device.Name,
			Platform:   api.DevicePlatform(device.Platform),
			Current:    device.ID == identity.MustGetUser(ctx).DeviceID,
			LastSeenAt: device.LastSeenAt,
			CreatedAt:  device.CreatedAt,
		}
	})
	return api.ListDevices200JSONResponse{Items: items}, nil
}

// RevokeDevice implements DELETE /me/devices/{id}.
func (h *Handler) RevokeDevice(ctx context.Context, request api.RevokeDeviceRequestObject) (api.RevokeDeviceResponseObject, error) {
	return api.RevokeDevice204Response{}, h.service.revokeDevice(ctx, request.ID)
}

func (h *Handler) buildAccount(ctx context.Context, user User) (api.Account, error) {
	hasAcceptedPolicy, err := h.service.hasAcceptedPolicy(ctx, user)
	return api.Account{
		ID:               user.ID,
		Nickname:         user.Nickname,
		Phone:            user.Phone,
		Email:            user.Email,
		Role:             api.AccountRole(user.Role),
		Suspended:        user.SuspendedAt != nil,
		SuspensionReason: user.SuspensionReason,
		PolicyAccepted:   hasAcceptedPolicy,
		CreatedAt:        user.CreatedAt,
	}, err
}
