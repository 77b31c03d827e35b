package webpage

import (
	"errors"
	"net/http"

	"jianlin/server/internal/modules/account"
	"jianlin/server/internal/platform/apierror"
)

// linkPage is a page that a mailed link opens. Only a POST acts, because mail scanners follow links.
type linkPage struct {
	purpose      account.LinkPurpose
	templateName string
	title        string
	submitForm   func(secret string) error
	doneTitle    string
	doneMessage  string
	usedTitle    string
}

func (h handler) serveVerificationPage(writer http.ResponseWriter, request *http.Request) {
	h.serveLinkPage(writer, request, linkPage{
		purpose:      account.LinkVerification,
		templateName: "verify_email.tmpl",
		title:        "验证邮箱",
		submitForm: func(secret string) error {
			return h.accounts.VerifyEmail(request.Context(), secret, request.PostFormValue("password"))
		},
		doneTitle:   "邮箱验证成功",
		doneMessage: "现在可以回到柬邻，用这个邮箱和密码登录了。",
		usedTitle:   "邮箱已经验证过了",
	})
}

func (h handler) servePasswordResetPage(writer http.ResponseWriter, request *http.Request) {
	h.serveLinkPage(writer, request, linkPage{
		purpose:      account.LinkPasswordReset,
		templateName: "reset_password.tmpl",
		title:        "设置新密码",
		submitForm: func(secret string) error {
			password := request.PostFormValue("password")
			if password != request.PostFormValue("repeatedPassword") {
				return apierror.BadRequest("password_mismatch", "password and repeatedPassword differ")
			}
			return h.accounts.ResetPassword(request.Context(), secret, password)
		},
		doneTitle:   "密码已重置",
		doneMessage: "所有设备都已退出登录。请回到柬邻，用新密码登录。",
		usedTitle:   "密码已经重置过了",
	})
}

func (h handler) serveLinkPage(writer http.ResponseWriter, request *http.Request, page linkPage) {
	secret := request.URL.Query().Get("token")
	isSubmitted := request.Method == http.MethodPost
	token, err := h.accounts.GetEmailToken(request.Context(), page.purpose, secret)
	if err == nil && isSubmitted {
		err = page.submitForm(secret)
	}

	switch {
	case errors.Is(err, account.ErrLinkUsed):
		h.renderMessage(writer, http.StatusOK, page.usedTitle, "这个链接已经使用过，请回到柬邻登录。")
	case errors.Is(err, account.ErrLinkExpired):
		h.renderMessage(writer, http.StatusGone, "链接已失效", "这个链接已过期或不完整。请回到柬邻，重新发送一封邮件。")
	case err == nil && isSubmitted:
		h.renderMessage(writer, http.StatusOK, page.doneTitle, page.doneMessage)
	default:
		h.renderPage(writer, page.templateName, pageData{Title: page.title, Email: token.Email}, err)
	}
}
